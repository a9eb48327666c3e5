import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { createI18n } from '../../src/i18n/createI18n.js';
import ScreenFrame from '../../src/navigation/ScreenFrame.jsx';
import { learnerSaved, selectLearners } from '../../src/store/learners/learnersSlice.js';
import { saveChange } from '../../src/store/persistence/persistenceThunks.js';
import { createTestPhone } from '../support/testPhone.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../../src/screens/Learn/index.js', () => ({
  LessonScreen: ({ route }) => route.params.lessonId,
}));

test('a screen that crashes offers the way back and Home, and loses no data', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = createTestPhone();
  const store = await phone.launch();
  await store.dispatch(saveChange(learnerSaved({ id: 'second', name: '', symbol: 'star' })));
  const navigation = { goBack: jest.fn(), reset: jest.fn() };
  await render(
    <Provider store={store}>
      <I18nextProvider i18n={createI18n()}>
        <ScreenFrame navigation={navigation} route={{ name: 'Lesson' }} />
      </I18nextProvider>
    </Provider>,
  );

  expect(await screen.findByText('Cet écran s’est arrêté')).toBeVisible();
  await fireEvent.press(screen.getByLabelText('Retour'));
  await fireEvent.press(screen.getByLabelText('Aller à l’accueil'));
  expect(navigation.goBack).toHaveBeenCalled();
  expect(navigation.reset).toHaveBeenCalledWith({ routes: [{ name: 'Home' }] });
  expect(selectLearners((await phone.launch()).getState())).toHaveLength(2);
});
