import {MINUTE} from '../../../models/time';
import type {Server} from '../../../server/createServer';
import {pageOfAll} from '../../../server/platform/cursors';
import {type Endpoint, serve} from '../../../server/routes/endpoint';
import {advanceClockRoute, faultsRoute, setFaultsRoute, smsRoute} from '../../contracts/controls';
import type {StandIns} from '../../standIns';

export function controlEndpoints({sms, clock, faults}: StandIns, server: Server): Endpoint[] {
  return [
    serve(smsRoute, ({query}) => pageOfAll(sms.read(query.phone), query)),
    serve(advanceClockRoute, async ({body}) => {
      await clock.advance(body.advanceMinutes * MINUTE);
      await server.runDueJobs();
      return {now: clock.now().toISOString()};
    }),
    serve(faultsRoute, () => faults),
    serve(setFaultsRoute, ({body}) => Object.assign(faults, body)),
  ];
}
