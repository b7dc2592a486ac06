import {doneSchema} from '../../models/fields';
import {route} from '../../models/route';

export const onAirRoute = route({
  method: 'POST',
  path: '/dev/lives/:id/on-air',
  summary: "Start a stream's video, with the demo clip",
  access: 'guest',
  answer: doneSchema,
});
