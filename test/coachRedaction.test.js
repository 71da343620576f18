import { screen } from '@testing-library/react-native';
import contractCases from '../src/domain/redaction/contract-cases.json';
import { buildMatch } from './support/builders';
import {
  askCoach,
  askFollowUp,
  askQuestion,
  getLastRequest,
  queueAnswer,
  renderCoachForm,
} from './support/coachActions';
import {
  fillField,
  getButton,
  pressButton,
  pressControl,
  selectOption,
} from './support/userActions';

test.each(contractCases)(
  'the request handles $name',
  async ({ nicknames, text, hidden, kept }) => {
    const matches = nicknames.map(nickname => buildMatch({ nickname }));
    const device = await renderCoachForm({ matches, conversation: text });

    await askCoach();

    const { conversation } = getLastRequest(device);
    expect(
      [...hidden, ...kept].filter(part => conversation.includes(part)),
    ).toEqual(kept);
  },
);

describe('a chat between two named speakers', () => {
  let device;

  beforeEach(async () => {
    device = await renderCoachForm({
      matches: [buildMatch({ nickname: 'Coffee' })],
      conversation: 'Tom: coffee?\nPriya: yes Tom, 07700 900123',
    });
  });

  test('lists what is hidden before he sends', () => {
    expect(screen.getByRole('checkbox', { name: 'Hide Priya' })).toBeChecked();
    expect(screen.getByText('07700 900123')).toBeOnTheScreen();
  });

  test('labels his lines once he says who he is', async () => {
    await selectOption('I’m Tom');

    await askCoach();

    expect(getLastRequest(device).conversation).toBe(
      'Me: [name]?\n[name]: yes [my name], [phone]',
    );
  });

  test('sends a word that he restored', async () => {
    await pressControl('checkbox', 'Hide coffee');

    await askQuestion('Is coffee dull?');

    expect(getLastRequest(device).question).toBe('Is coffee dull?');
  });

  test('still hides that word in another thread', async () => {
    await pressControl('checkbox', 'Hide coffee');
    await selectOption('Coffee');

    await askQuestion('Is coffee dull?');

    expect(getLastRequest(device).question).toBe('Is [name] dull?');
  });

  test('redacts the history', async () => {
    queueAnswer(device, { answer: 'Say yes to coffee.' });
    await askQuestion('Do I call Priya on 07700 900123?');

    await askFollowUp('When?');

    expect(getLastRequest(device).history).toEqual([
      {
        question: 'Do I call [name 2] on [phone]?',
        answer: 'Say yes to [name].',
      },
    ]);
  });

  test('still hides a speaker after her lines are removed', async () => {
    await askQuestion('Does Priya mean it?');
    await pressButton('Add what’s new');
    await fillField('The conversation', 'We met.');

    await askQuestion('Do I write to Priya?');

    expect(JSON.stringify(getLastRequest(device))).not.toContain('Priya');
  });

  test('says what is hidden in a follow-up', async () => {
    await askCoach();

    await fillField('Your follow-up', 'Is Priya keen?');

    expect(getButton('Hidden before sending: Priya')).toBeOnTheScreen();
  });
});

test('he can say who he is when the other speaker is a number', async () => {
  const device = await renderCoachForm({
    conversation:
      '[08/03, 18:02] Tobias: hi\n[08/03, 18:15] +44 7700 900461: hey',
  });
  await selectOption('I’m Tobias');

  await askCoach();

  expect(getLastRequest(device).conversation).toBe(
    '[08/03, 18:02] Me: hi\n[08/03, 18:15] [phone]: hey',
  );
});
