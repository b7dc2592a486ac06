import {expect, test} from '@jest/globals';
import {act, screen} from '@testing-library/react-native';
import {Refusal} from '../../models/refusals';
import {press, renderApp, wait} from './support';
import {serveSupport} from './support/handlers/support';
import {openShop} from './support/shop';

async function call(access: 'granted' | 'denied' | 'unavailable' = 'granted') {
  const {server, user} = openShop();
  const desk = serveSupport(server, user);
  const {speech, callAudio} = (await renderApp(server, {user, link: 'support'})).phone;
  speech.requestAccess.mockResolvedValue(access);
  await press('Gọi hỗ trợ');
  async function say(sentence: string) {
    act(() => speech.saying.end());
    act(() => {
      speech.listener.onSentence(sentence);
    });
    await wait(300);
  }
  return {desk, speech, callAudio, say};
}

test('a call takes turns without hearing itself, and hanging up lets go of everything', async () => {
  const {desk, speech, callAudio, say} = await call();
  desk.answer = () => ({text: 'Đơn TX-48213 giá 468.000 ₫'});
  expect([speech.saying.language, speech.listener, callAudio.held]).toEqual([
    'vi',
    undefined,
    true,
  ]);
  await say('đơn của tôi');
  expect(speech.saying.text).toBe('Đơn T X 4 8 2 1 3 giá 468000 đồng');
  expect(speech.listener).toBeUndefined();
  expect(screen.getByText('Đơn TX-48213 giá 468.000 ₫')).toBeOnTheScreen();

  await press('Đến lượt tôi nói');
  expect([speech.saying, speech.listener.language]).toEqual([undefined, 'vi']);
  await press('Kết thúc');
  expect([speech.listener, callAudio.held]).toEqual([undefined, false]);
  expect(screen.getByText('Trong cuộc gọi')).toBeOnTheScreen();
});

test('mute stops listening, the speaker reroutes, and captions hide', async () => {
  const {speech, callAudio} = await call();
  act(() => speech.saying.end());
  await press('Tắt micro', 'switch');
  expect(speech.listener).toBeUndefined();
  await press('Tắt micro', 'switch');
  expect(speech.listener).toBeDefined();
  await press('Loa ngoài', 'switch');
  expect(callAudio.setSpeaker).toHaveBeenLastCalledWith(false);
  act(() => speech.listener.onWords('cho mình hỏi'));
  expect(screen.getByText('cho mình hỏi')).toBeOnTheScreen();
  await press('Phụ đề', 'switch');
  expect(screen.queryByText('cho mình hỏi')).toBeNull();
});

test('after three silences the microphone rests until a tap', async () => {
  const {speech} = await call();
  act(() => speech.saying.end());
  [1, 2, 3].forEach(() => act(() => speech.listener.onNothing()));
  expect(speech.listener).toBeUndefined();
  await press('Đến lượt tôi nói');
  expect(speech.listener).toBeDefined();
});

test('a failing assistant says so and offers a person, who is not talked over', async () => {
  const {desk, speech, say} = await call();
  desk.answer = () => {
    throw new Refusal('assistant_unavailable');
  };
  await say('a lô');
  expect(speech.saying.text).toMatch(/chưa trả lời được/);
  await press('Gặp nhân viên');
  expect(await screen.findByText(/Đang chờ nhân viên/)).toBeOnTheScreen();
  await press('Gọi hỗ trợ');
  expect(screen.getByText('Bạn đang nhắn với nhân viên')).toBeOnTheScreen();
  expect(speech.saying).toBeUndefined();
});

test('a denied microphone is explained, with a link to the settings', async () => {
  const {speech, callAudio} = await call('denied');
  expect(screen.getByText('Cần quyền dùng micro')).toBeOnTheScreen();
  await press(/cài đặt/i);
  expect(speech.openSettings).toHaveBeenCalled();
  expect(callAudio.held).toBe(false);
});

test('a device without speech is offered the chat', async () => {
  await call('unavailable');
  await press('Nhắn tin');
  expect(screen.getByLabelText('Nhập tin nhắn')).toBeOnTheScreen();
});
