import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({ overrideConfig: typescript.configs.disableTypeChecked });

test.each([
  ['server/src/domain/chats/a.ts', "import '../../features/offers/offers';", 'project/layers'],
  ['server/src/platform/a.ts', "export * from '../domain/chats/members';", 'project/layers'],
  ['server/src/features/leaderboard/a.ts', "import '../groups/membership';", 'project/folder-circles'],
  ['mobile/lib/outbox/a.ts', "import '@/lib/hooks/chat/useChat';", 'project/layers'],
  ['mobile/components/ui/a.ts', "import '@/components/chat/Composer';", 'project/layers'],
  ['mobile/components/check-ins/a.ts', "import '../chat/Composer';", 'project/folder-circles'],
  ['mobile/app/a.tsx', "import '@/lib/api/client';", 'no-restricted-imports'],
  ['mobile/components/chat/a.tsx', "import '@tanstack/react-query';", 'no-restricted-imports'],
  ['mobile/components/chat/a.ts', 'export function useIt(): void {}', 'no-restricted-syntax'],
  ['mobile/lib/a.ts', 'export const a = [1].toSorted();', 'no-restricted-properties'],
  ['core/src/a.ts', 'export const a = Object.groupBy([1], String);', 'no-restricted-properties'],
])('in %s, `%s` breaks %s', async (filePath, code, rule) => {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  expect(messages.map(({ ruleId }) => ruleId)).toContain(rule);
});
