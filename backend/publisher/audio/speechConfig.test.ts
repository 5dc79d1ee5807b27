import { createWorkspace } from '@/tests/backend/contentWorkspace';

import { loadSpeechConfig } from './speechConfig';

test('refuses a voice command without the output placeholder', async () => {
  const workspace = createWorkspace();
  workspace.writeFile('voices.yaml', 'female:\n  command: [flite, -o, out.wav]');

  await expect(loadSpeechConfig(workspace)).rejects.toThrow(
    'voices.yaml:2: female.command must contain {output}',
  );
});

test('refuses a voice command written as one shell line', async () => {
  const workspace = createWorkspace();
  workspace.writeFile('voices.yaml', 'female:\n  command: flite -o {output}');

  await expect(loadSpeechConfig(workspace)).rejects.toThrow(
    'female.command must be a list, received "flite -o {output}"',
  );
});
