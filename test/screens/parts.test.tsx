import {describe, expect, jest, test} from '@jest/globals';
import {configureStore} from '@reduxjs/toolkit';
import {act, fireEvent, render, screen, within} from '@testing-library/react-native';
import {startTransition, Suspense, use, useState} from 'react';
import {Provider} from 'react-redux';
import {
  Button,
  ConfirmSheet,
  Overlays,
  PagedList,
  QueryView,
  Sheet,
  Stepper,
  Text,
} from '../../src/components';
import {NumberField} from '../../src/components/NumberField';
import {PickerSheet} from '../../src/components/PickerSheet';
import {useToast} from '../../src/context/ToastContext';

const show = element => render(element, {wrapper: Overlays});
const store = configureStore({reducer: () => ({})});
const showInApp = element => show(<Provider store={store}>{element}</Provider>);
const press = name => fireEvent.press(screen.getByRole('button', {name}));

/** Holds a part's value, as a form would. */
function Holding({part: Part, start, onChange, ...props}) {
  const [value, setValue] = useState(start);
  return (
    <Part
      {...props}
      value={value}
      onChange={next => {
        setValue(next);
        onChange(next);
      }}
    />
  );
}

test('a button ignores presses until its work is done', async () => {
  let finish;
  const work = jest.fn(() => new Promise(resolve => (finish = resolve)));
  show(<Button label="Đặt hàng" onPress={work} />);
  act(() => {
    press('Đặt hàng');
    press('Đặt hàng');
  });
  expect(work).toHaveBeenCalledTimes(1);
  await act(async () => finish());
  press('Đặt hàng');
  expect(work).toHaveBeenCalledTimes(2);
});

describe('a number field that shows 150.000', () => {
  test.each([
    ['a zero deleted', ['150.00'], 15_000, '15.000'],
    ['a zero added', ['150.0000'], 1_500_000, '1.500.000'],
    ['a short form', ['', '1', '1.', '1.2', '1.2t', '1.2tr'], 1_200_000, '1.200.000'],
    ['a typed fraction', ['', '1', '12', '12.', '12.5'], NaN, '12.5'],
    ['a pasted fraction', ['12.5'], NaN, '12.5'],
    ['a pasted fraction of nearly its length', ['1200.5'], NaN, '1200.5'],
    ['nothing', [''], null, ''],
  ])('reads %s', (_, keystrokes, value, afterwards) => {
    const onChange = jest.fn();
    show(<Holding part={NumberField} label="Giá" start={150_000} onChange={onChange} />);
    const input = screen.getByLabelText('Giá');
    fireEvent(input, 'focus');
    expect(input).toHaveDisplayValue('150.000');
    for (const text of keystrokes) {
      fireEvent.changeText(input, text);
      expect(input).toHaveDisplayValue(text);
    }
    fireEvent(input, 'blur');
    expect(onChange).toHaveBeenLastCalledWith(value);
    expect(input).toHaveDisplayValue(afterwards);
  });
});

test.each([
  ['7', 7],
  ['999', 42],
  ['0', 1],
])('a stepper takes %s as %d without waiting for the focus to leave', (typed, value) => {
  const onChange = jest.fn();
  show(<Holding part={Stepper} start={2} max={42} onChange={onChange} />);
  const input = screen.getByLabelText('Số lượng');
  fireEvent.changeText(input, typed);
  expect(onChange).toHaveBeenLastCalledWith(value);
  fireEvent(input, 'blur');
  expect(input).toHaveDisplayValue(String(value));
});

test('a long picker is searched without accents', () => {
  const labels = ['Đà Nẵng', ...Array.from({length: 12}, (_, at) => `Phường ${at}`)];
  const onChange = jest.fn();
  show(
    <PickerSheet
      visible
      title="Nơi"
      options={labels.map(label => ({label, value: label}))}
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );
  fireEvent.changeText(screen.getByLabelText('Tìm kiếm'), 'da nang');
  fireEvent.press(screen.getByRole('radio'));
  expect(onChange).toHaveBeenCalledWith('Đà Nẵng');
});

test('a confirmation cannot be dismissed while its action is under way', async () => {
  let finish;
  const onClose = jest.fn();
  show(
    <ConfirmSheet
      visible
      title="Xóa?"
      message="Sẽ mất"
      confirmLabel="Xóa"
      onConfirm={() => new Promise(resolve => (finish = resolve))}
      onClose={onClose}
    />,
  );
  press('Xóa');
  press('Đóng');
  expect(onClose).not.toHaveBeenCalled();
  await act(async () => finish());
  press('Đóng');
  expect(onClose).toHaveBeenCalled();
});

test('a toast shows over an open sheet, and outlives it', () => {
  function Page() {
    const toast = useToast();
    const [open, setOpen] = useState(true);
    return (
      <Sheet visible={open} title="Lọc" onClose={() => setOpen(false)}>
        <Button label="Lưu" onPress={() => toast.success('Đã lưu')} />
      </Sheet>
    );
  }
  show(<Page />);
  press('Lưu');
  expect(within(screen.getByLabelText('Lọc')).getByText('Đã lưu')).toBeOnTheScreen();
  press('Đóng');
  expect(screen.getByText('Đã lưu')).toBeOnTheScreen();
});

test('saved content stays when its refresh fails, with a retry', () => {
  const query = {currentData: 'Ấm trà', error: {kind: 'server'}, refetch: jest.fn()};
  show(<QueryView query={query}>{title => <Text>{title}</Text>}</QueryView>);
  expect(screen.getByText('Ấm trà')).toBeOnTheScreen();
  press('Thử lại');
  expect(query.refetch).toHaveBeenCalled();
});

test('a list shows a repeated item once, and retries a failed page only when asked', async () => {
  const query = {
    currentData: {pages: [{items: [{id: 'a'}, {id: 'b'}]}, {items: [{id: 'b'}]}]},
    error: {kind: 'timeout'},
    hasNextPage: true,
    isFetchNextPageError: true,
    fetchNextPage: jest.fn(),
    refetch: jest.fn(),
  };
  showInApp(<PagedList query={query} renderItem={({id}) => <Text>Món {id}</Text>} />);
  await act(async () => jest.advanceTimersByTime(1000));
  expect(screen.getAllByText(/Món/)).toHaveLength(2);
  expect(query.fetchNextPage).not.toHaveBeenCalled();
  press('Thử lại');
  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
  expect(query.refetch).not.toHaveBeenCalled();
});

test('a list survives a longer one whose drawing React abandoned', async () => {
  const listOf = (...ids) => ({currentData: {pages: [{items: ids.map(id => ({id}))}]}});
  const [short, long] = [listOf('a'), listOf('a', 'b', 'c')];
  const never = new Promise(() => {});
  const Waiting = () => use(never);
  function Changing() {
    const [query, setQuery] = useState(short);
    const [word, setWord] = useState('Món');
    return (
      <Suspense>
        <Button label="Thêm" onPress={() => startTransition(() => setQuery(long))} />
        <Button label="Đổi" onPress={() => setWord('Hàng')} />
        <PagedList query={query} renderItem={({id}) => <Text>{`${word} ${id}`}</Text>} />
        {query === long && <Waiting />}
      </Suspense>
    );
  }
  showInApp(<Changing />);
  await act(async () => jest.advanceTimersByTime(1000));
  await act(async () => press('Thêm'));
  await act(async () => press('Đổi'));
  expect(screen.getAllByText(/Món|Hàng/).map(text => text.props.children)).toEqual(['Hàng a']);
});
