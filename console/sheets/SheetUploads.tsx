import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {type SheetDetail, type SheetKindName, SHEETS_KEPT_DAYS} from '../../models/operatorSheets';
import {formatMoment} from '../../models/time';
import {
  Card,
  EmptyState,
  FileBox,
  ListTop,
  PagedList,
  Row,
  SectionHeading,
  Stack,
} from '../../src/components';
import {documents} from '../browserServices';
import {goTo, useAddress} from '../frame/address';
import {OutcomeBadges, StatusBadge} from './badges';
import {useSheetUploadsInfiniteQuery, useUploadSheetMutation} from './sheetsApi';
import {SheetView} from './SheetView';

interface Props {
  kind: SheetKindName;
  /** The address that this is shown at. A sheet opens at its id below it. */
  path: string[];
  /** Above the file box. */
  top?: ReactNode;
  renderAbovePreview?: (sheet: SheetDetail) => ReactNode;
}

/** Uploading, mapping, previewing and applying one kind of sheet, and the recent ones. */
export function SheetUploads(props: Props): ReactElement {
  const {path, renderAbovePreview} = props;
  const id = useAddress()[path.length];
  return id ? (
    <SheetView
      key={id}
      id={id}
      renderAbovePreview={renderAbovePreview}
      onBack={() => goTo(...path)}
    />
  ) : (
    <Recent {...props} />
  );
}

function Recent({kind, path, top}: Props): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'sheets'});
  const [upload] = useUploadSheetMutation();
  return (
    <PagedList
      query={useSheetUploadsInfiniteQuery({kind})}
      header={
        <ListTop>
          <Stack>
            {top}
            <FileBox
              documents={documents}
              upload={(file, name) => upload({...file, kind, name})}
              onRead={id => goTo(...path, id)}
            />
            <SectionHeading title={t('recent')} />
          </Stack>
        </ListTop>
      }
      empty={
        <EmptyState
          icon="file-table-outline"
          title={t('empty')}
          message={t('emptyHint', {days: SHEETS_KEPT_DAYS})}
        />
      }
      renderItem={sheet => (
        <Card onPress={() => goTo(...path, sheet.id)}>
          <Row
            icon="file-table-outline"
            title={sheet.name || t('unnamed')}
            subtitle={formatMoment(sheet.createdAt)}
            trailing={<StatusBadge status={sheet.status} />}
          />
          {sheet.outcomes.length > 0 && <OutcomeBadges outcomes={sheet.outcomes} />}
        </Card>
      )}
    />
  );
}
