import {expect, test} from 'vitest';
import {openApiRoute} from '../../models/system';
import {endpoints} from '../../server/routes';
import {openMarket} from '../support/market';

const market = await openMarket();
const {paths} = await market.guest.call(openApiRoute);

test('it lists every route of the server and none of the development ones', () => {
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(endpoints.length);
  expect(Object.keys(paths).filter(path => /^\/dev\/|:/.test(path))).toEqual([]);
});

test('it carries the limits, parameters and access that the server enforces', () => {
  const {requestBody, security} = paths['/seller/products'].post;
  expect(requestBody.content['application/json'].schema.properties.returnDays).toEqual({
    type: 'integer',
    minimum: 7,
    maximum: 14,
  });
  expect(security).toEqual([{accessToken: []}]);
  expect(paths['/products/{id}'].get).toMatchObject({
    security: [],
    parameters: [{name: 'id', in: 'path', required: true}],
  });
  expect(Object.keys(paths['/uploads'].post.requestBody.content)).toEqual(['multipart/form-data']);
});
