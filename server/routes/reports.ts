import {
  decideReportRoute,
  reportCodeRoute,
  reportContentRoute,
  reportsRoute,
} from '../../models/reports';
import {mapPage, newestFirst} from '../platform/cursors';
import {readReports} from '../records/reports';
import {decideReport} from '../usecases/reports/decideReport';
import {fileReport} from '../usecases/reports/fileReport';
import {privatePictureUrl} from '../usecases/steps/pictures';
import {serve} from './endpoint';

export const reportEndpoints = [
  serve(reportContentRoute, ({context, caller, body}) =>
    fileReport(context, {key: caller.id, userId: caller.id}, body),
  ),
  serve(reportCodeRoute, ({context, client, body: {code, ...complaint}}) => {
    const guest = {key: context.sign('reporter', client())};
    return fileReport(context, guest, {...complaint, kind: 'code', subject: code});
  }),
  serve(reportsRoute, async ({context, query}) => {
    const page = await newestFirst(query, (before, take) =>
      readReports(context.database, query.status === 'open', before, take),
    );
    return mapPage(page, ({exhibit, ...report}) => ({
      ...report,
      exhibit: {...exhibit, pictures: exhibit.pictures.map(id => privatePictureUrl(context, id))},
    }));
  }),
  serve(decideReportRoute, ({context, caller, params, body}) =>
    decideReport(context, caller, params.id, body),
  ),
];
