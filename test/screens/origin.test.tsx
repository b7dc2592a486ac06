import {expect, jest, test} from '@jest/globals';
import {act, screen} from '@testing-library/react-native';
import {AppState, Linking} from 'react-native';
import {checkOriginRoute} from '../../models/origin';
import {Refusal} from '../../models/refusals';
import {reportCodeRoute} from '../../models/reports';
import {createServer, fillIn, press, renderApp, wait} from './support';

test('a QR that is not ours is neither opened nor looked up', async () => {
  const server = createServer();
  const {phone} = await renderApp(server, {link: 'origin'});
  const [{onRead}] = phone.scanner.Viewfinder.mock.lastCall;
  const before = server.calls.length;
  await act(async () => onRead('https://market.test.example/origin?code=7K4M2QDXH9WB'));
  await wait();
  expect(screen.getByText(/không phải của Tận Xưởng/)).toBeOnTheScreen();
  expect(Linking.openURL).not.toHaveBeenCalled();
  expect(server.calls).toHaveLength(before);
});

test('a denied camera leads to the settings, and opens on coming back', async () => {
  const {phone} = await renderApp(createServer());
  phone.scanner.requestAccess.mockResolvedValueOnce('denied');
  await press('Xem hàng trước');
  await press('Kiểm tra nguồn gốc');
  await press('Mở cài đặt');
  expect(phone.scanner.openSettings).toHaveBeenCalled();
  expect(phone.scanner.Viewfinder).not.toHaveBeenCalled();

  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  await act(async () => onAppState('active'));
  expect(phone.scanner.Viewfinder).toHaveBeenCalled();
});

test('a guest types a code loosely, learns that it is unknown and reports it', async () => {
  const server = createServer();
  server.on(checkOriginRoute, () => {
    throw new Refusal('unknown_origin_code');
  });
  await renderApp(server, {link: 'origin'});
  await fillIn('Mã nguồn gốc', 'abc');
  await press('Kiểm tra');
  expect(screen.getByText(/Mã gồm 12 chữ cái/)).toBeOnTheScreen();
  await fillIn('Mã nguồn gốc', 'aaaa bbbb-cccc');
  await press('Kiểm tra');
  await press('Báo cáo mã này');
  await press(/hàng giả/, 'radio');
  await press('Gửi báo cáo');
  expect(server.callsTo(reportCodeRoute)).toMatchObject([
    {body: {code: 'AAAABBBBCCCC', reason: 'counterfeit'}},
  ]);
});
