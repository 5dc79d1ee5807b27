import { fireEvent, screen } from '@testing-library/react-native';

import {
  downloadDialogue,
  getSentence,
  getSentenceRow,
  launchApp,
  launchOnboardedApp,
  launchPlayer,
  openTab,
  pressButton,
  pressRadio,
  pressSwitch,
  pressText,
  starSentence,
} from '@/tests/support/phone/appDriver';
import { settleEffects } from '@/tests/support/phone/clock';
import { TEA_DIALOGUE } from '@/tests/support/phone/dialogues';
import { phone } from '@/tests/support/phone/fakePhone';

/** Lists the props of each screen-reader control that lacks a role or a spoken name. */
function listUnlabelledControls() {
  const labelledControls = screen.getAllByRole(/^(button|switch|radio|tab|link)$/, {
    name: /[\p{L}\d]/u,
    includeHiddenElements: true,
  });
  const controls = screen.container.queryAll(
    ({ type, props }) => type === 'View' && props.onClick && props.accessible !== false,
  );
  expect(controls.length).toBeGreaterThan(5);
  return controls
    .filter((control) => !labelledControls.includes(control))
    .map((control) => control.props);
}

describe('every pressable has a role and a name', () => {
  test('in onboarding', async () => {
    await launchApp();

    expect(listUnlabelledControls()).toEqual([]);
  });

  test.each(['Downloads', 'Privacy and licences'])('on all four tabs and in %s', async (title) => {
    await launchOnboardedApp();
    await downloadDialogue(TEA_DIALOGUE);
    await starSentence(TEA_DIALOGUE, 0);
    await openTab('Starred');
    await openTab('Settings');
    await pressText(title);

    expect(listUnlabelledControls()).toEqual([]);
  });

  test.each([
    ['Listen', ['Record', 'Stop recording']],
    ['Shadow', ['Record', 'Practice options']],
    ['Role-play', ['Speed 1.0×']],
    ['Dictation', ['Mark complete']],
  ])('in %s mode after %j', async (mode, buttonNames) => {
    await launchPlayer();
    await pressRadio(mode);
    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(listUnlabelledControls()).toEqual([]);
  });
});

describe('in the Player', () => {
  beforeEach(() => launchPlayer());

  test.each([
    ['English', /For here or to go/],
    ['한국어', /드시고 가세요/],
  ])('hidden %s text is absent for screen readers', async (switchName, text) => {
    await pressSwitch(switchName);

    expect(screen.queryByText(text)).toBeNull();
    expect(screen.queryByLabelText(text)).toBeNull();
  });

  test('English and Korean text are marked with their language', () => {
    expect(getSentence(1)).toHaveProp('accessibilityLanguage', 'en');
    expect(screen.getByText('드시고 가세요, 가져가세요?')).toHaveProp(
      'accessibilityLanguage',
      'ko',
    );
  });

  test("a screen reader's activation plays the sentence", async () => {
    await fireEvent(getSentence(1), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
    await settleEffects();

    expect(phone.player.currentSound).toBe('s-0002-01');
  });

  test.each(['Star sentence', 'Look up sentence'])(
    '%s is inside no other accessible element',
    (label) => {
      let ancestor = getSentenceRow(0).getByLabelText(label).parent;
      while (ancestor && !ancestor.props.accessible) ancestor = ancestor.parent;

      expect(ancestor).toBeNull();
    },
  );
});
