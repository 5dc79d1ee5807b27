import { screen, within } from '@testing-library/react-native';

import {
  downloadDialogue,
  getButton,
  launchOnboardedApp,
  launchPlayer,
  openTab,
  pressButton,
  pressText,
} from '@/tests/support/phone/appDriver';
import { DOG_DIALOGUE, TEA_DIALOGUE } from '@/tests/support/phone/dialogues';
import { phone } from '@/tests/support/phone/fakePhone';

describe("the Player's download button", () => {
  beforeEach(() => launchPlayer());

  test('refuses to start with under 50 MB free', async () => {
    phone.files.availableBytes = 49_000_000;

    await pressButton('Download');

    expect(
      screen.getByText('Not enough space. Downloads need at least 50 MB free.'),
    ).toBeOnTheScreen();
    expect(phone.backend.requests).toEqual(['manifest', 'catalogue']);
  });

  test('cancels a download and removes its files', async () => {
    phone.backend.stalledRequests = ['s-0002-02'];
    await pressButton('Download');

    await pressButton('Cancel download, 67%');

    expect(getButton('Download')).toBeEnabled();
    expect(phone.files.listFilePaths()).toEqual([]);
  });

  test('retries a failed download', async () => {
    phone.backend.isReachable = false;
    await pressButton('Download');
    phone.backend.isReachable = true;

    await pressButton('Download failed. Retry');

    expect(getButton('Downloaded')).toBeOnTheScreen();
  });

  test('removes a download after a confirmation', async () => {
    await pressButton('Download');
    await pressButton('Downloaded');

    await pressButton('Remove');

    expect(phone.files.listFilePaths()).toEqual([]);
  });
});

describe('the Downloads screen', () => {
  beforeEach(async () => {
    await launchOnboardedApp();
    await downloadDialogue(TEA_DIALOGUE);
    await downloadDialogue(DOG_DIALOGUE);
    await openTab('Settings');
    await pressText('Downloads');
  });

  test('shows the size of each item and their total', async () => {
    const [teaBytes, dogBytes] = (await phone.files.listDirectories()).map(
      ({ byteCount }) => byteCount,
    );

    expect(screen.getByText(`A1 · ${Math.round(teaBytes / 1000)} KB`)).toBeOnTheScreen();
    expect(screen.getByText(`${Math.round((teaBytes + dogBytes) / 1000)} KB`)).toBeOnTheScreen();
  });

  test("removes one item and keeps the other's files", async () => {
    await pressButton('Remove One tea to go');

    expect(screen.queryByText('One tea to go')).toBeNull();
    expect(phone.files.listFilePaths()).toHaveLength(8);
  });

  test('a confirmed Delete all leads to the empty state', async () => {
    await pressButton('Delete all');

    await pressButton('Delete all', within(screen.getByLabelText('Delete all downloads?')));

    expect(screen.getByText('No downloads yet')).toBeOnTheScreen();
    expect(phone.files.listFilePaths()).toEqual([]);
  });
});
