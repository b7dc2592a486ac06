import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SheetDetail} from '../../models/operatorSheets';
import {SECOND} from '../../models/time';
import {ListTop, QueryView} from '../../src/components';
import {useAppDispatch} from '../../src/hooks/useStore';
import {refetchShown} from '../../src/services/shown';
import {BackHeading} from '../frame/parts';
import {StatusBadge} from './badges';
import {ColumnMapper} from './ColumnMapper';
import {Findings} from './Findings';
import {useSheetUploadQuery} from './sheetsApi';

interface Props {
  id: string;
  renderAbovePreview?: (sheet: SheetDetail) => ReactNode;
  onBack: () => void;
}

export function SheetView({id, renderAbovePreview, onBack}: Props): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'sheets'});
  const dispatch = useAppDispatch();
  const [remapping, setRemapping] = useState(false);
  const query = useSheetUploadQuery({id});
  const sheet = query.currentData;
  const applying = sheet?.status === 'applying';
  useSheetUploadQuery({id}, {skip: !applying, pollingInterval: SECOND});

  // When it is done, its rows and the sidebar's counts have changed.
  useEffect(
    () => () => {
      if (applying) {
        dispatch(refetchShown());
      }
    },
    [applying, dispatch],
  );

  return (
    <>
      <ListTop>
        <BackHeading title={sheet?.name || t('unnamed')} onBack={onBack}>
          {sheet && <StatusBadge status={sheet.status} />}
        </BackHeading>
        {sheet?.status === 'previewed' && !remapping && renderAbovePreview?.(sheet)}
      </ListTop>
      <QueryView query={query}>
        {shown =>
          shown.status === 'unmapped' || (remapping && shown.status === 'previewed') ? (
            <ColumnMapper sheet={shown} onDone={() => setRemapping(false)} />
          ) : (
            <Findings sheet={shown} onRemap={() => setRemapping(true)} />
          )
        }
      </QueryView>
    </>
  );
}
