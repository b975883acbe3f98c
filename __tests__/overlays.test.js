import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform } from 'react-native';
import { ask, QuestionHost } from '../src/components/modals/ask';
import { toastError } from '../src/components/toast';

jest.useFakeTimers();

const press = async name => {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(1));
};

test('a question that follows another keeps its Modal, since iOS shows one at a time', async () => {
  render(<QuestionHost />);
  let answer;
  act(() => {
    answer = ask({ title: 'First?', yes: 'Go on' }).then(() =>
      ask({ title: 'Second?', yes: 'Finish' }),
    );
  });
  const modal = () => screen.UNSAFE_queryByType(Modal)?.instance;
  const first = modal();

  await press('Go on');
  expect(modal() === first).toBe(true);

  await press('Cancel');
  expect(await answer).toBe(false);
  expect(modal()).toBeUndefined();
});

test("Android's keyboard does not cover a failure", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  toastError(new Error('Full'));
  expect(dismiss).toHaveBeenCalled();
});
