import Negotiator from 'negotiator';
import {invitationPageRoute} from '../../models/referrals';
import {Refusal} from '../../models/refusals';
import * as sharing from '../../models/sharing';
import {renderMissingPage} from '../documents/sharedPages/frame';
import {sendDownload} from '../platform/http/downloads';
import {sendFailure} from '../platform/http/failures';
import {languageOf} from '../platform/http/requests';
import {readInvitationPage} from '../usecases/memberships/invite';
import {showCover, showPreview} from '../usecases/sharing/showPreviews';
import {showProductPage, showStorePage} from '../usecases/sharing/showSharedPages';
import {vouchForAndroid, vouchForApple} from '../usecases/sharing/vouchForApps';
import {type Endpoint, serve} from './endpoint';

/** A browser whose link names nothing gets a page, where a program gets the usual refusal. */
function orMissingPage({contract, mount}: Endpoint): Endpoint {
  return {
    contract,
    mount: (http, context) =>
      http.register(async scope => {
        scope.setErrorHandler<Error>((error, request, reply) => {
          const wanted = new Negotiator(request).mediaType(['application/json', 'text/html']);
          const namesNothing = error instanceof Refusal && [400, 404].includes(error.status);
          if (wanted === 'text/html' && namesNothing) {
            const page = renderMissingPage({...context, language: languageOf(request)});
            sendDownload(reply.status(404), page);
          } else {
            sendFailure(error, request, reply);
          }
        });
        mount(scope, context);
      }),
  };
}

export const sharingEndpoints = [
  ...[
    serve(sharing.productPageRoute, ({context, params}) => showProductPage(context, params.id)),
    serve(sharing.storePageRoute, ({context, params}) => showStorePage(context, params.id)),
    serve(invitationPageRoute, ({context, query}) => readInvitationPage(context, query.code)),
  ].map(orMissingPage),
  serve(sharing.previewRoute, ({context, params}) => showPreview(context, params.id)),
  serve(sharing.coverRoute, showCover),
  serve(sharing.androidLinksRoute, ({context}) => vouchForAndroid(context)),
  serve(sharing.appleLinksRoute, ({context}) => vouchForApple(context)),
];
