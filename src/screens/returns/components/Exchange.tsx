import {Fragment, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReturnDetail} from '../../../../models/returns';
import {Card, Divider} from '../../../components';
import {PictureViewer} from '../../product/components/PictureViewer';
import {statementsOf} from '../statements';
import {StatementView} from './StatementView';

/** What each party has said and shown, the latest first. */
export function Exchange({request}: {request: ReturnDetail}): ReactElement {
  const {t} = useTranslation();
  const [viewing, setViewing] = useState<{images: string[]; first: number}>();
  return (
    <Card>
      {statementsOf(t, request)
        .reverse()
        .map((statement, index) => (
          <Fragment key={statement.title}>
            {index > 0 && <Divider />}
            <StatementView
              statement={statement}
              photoSize={80}
              onOpenPhoto={url =>
                setViewing({images: statement.photos, first: statement.photos.indexOf(url)})
              }
            />
          </Fragment>
        ))}
      {viewing && <PictureViewer {...viewing} onClose={() => setViewing(undefined)} />}
    </Card>
  );
}
