import {
  applyImportRoute,
  catalogueFileRoute,
  catalogueLinkRoute,
  importProblemsRoute,
  importRoute,
  importsRoute,
  previewImportRoute,
  publishImportRoute,
} from '../../models/imports';
import {exportCatalogue, linkToCatalogue} from '../usecases/imports/exportCatalogue';
import {previewImport} from '../usecases/imports/previewImport';
import {listImports, listProblems, readImport} from '../usecases/imports/readImport';
import {applyImport, publishImport} from '../usecases/imports/startImport';
import {serve} from './endpoint';

export const importEndpoints = [
  serve(previewImportRoute, ({context, caller, body, query}) =>
    previewImport(context, caller, body, query.view),
  ),
  serve(importsRoute, ({context, caller, query}) => listImports(context, caller, query)),
  serve(importRoute, ({context, caller, params}) =>
    readImport(context, context.database, caller, params.id),
  ),
  serve(importProblemsRoute, ({context, caller, params, query}) =>
    listProblems(context, caller, params.id, query),
  ),
  serve(applyImportRoute, ({context, caller, params, body}) =>
    applyImport(context, caller, params.id, body),
  ),
  serve(publishImportRoute, ({context, caller, params}) =>
    publishImport(context, caller, params.id),
  ),
  serve(catalogueLinkRoute, ({context, caller}) => linkToCatalogue(context, caller)),
  serve(catalogueFileRoute, ({context, params, query}) =>
    exportCatalogue(context, params.id, query),
  ),
];
