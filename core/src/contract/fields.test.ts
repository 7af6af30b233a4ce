import { expect, test } from 'vitest';
import { emailField, nameField } from './fields';
import { groupCodeField } from './groups';
import { routes } from './routes';

const outcome = (field, typed) => {
  const { data, error } = field.safeParse(typed);
  return data ?? error.issues[0].message;
};

const SCOTLAND = '🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}';
const EMOJI = ['👍', '👍🏽', '☝🏽', '❤️', '❤️‍🔥', '🏋️‍♀️', '🏋🏿‍♀️', '👨‍👩‍👧‍👦', '👩🏻‍❤️‍💋‍👨🏿', '🇳🇿', '1️⃣', SCOTLAND];
const message = routes.sendMessage.body.shape.body;
const reaction = routes.addReaction.body.shape.emoji;

test.each(['\u200B', '\u3164', '\u2800', '\u200D \u200C', '\uFE0F', '\u202E', '\u00AD\u2060', '\u0007'])(
  'a name or text of only %j is empty',
  (typed) => {
    expect(outcome(nameField, typed)).toBe('A name cannot be empty.');
    expect(outcome(message, typed)).toBe('A message cannot be empty.');
    expect(outcome(routes.requestSkip.body.shape.reason, typed)).toBe('');
  },
);

test.each(['\u202EAda Quill', '\u2067Ada\u3164Quill\u200F', '\u200B A\u00ADda \u200B\nQuill'])(
  'the name %j is stored as it looks',
  (typed) => expect(outcome(nameField, typed)).toBe('Ada Quill'),
);

test('a name is measured as it is stored', () => {
  expect(outcome(nameField, `\u202A${'a'.repeat(40)}\u202C`)).toBe('a'.repeat(40));
});

test('a message keeps its lines and direction marks, and loses an override', () => {
  expect(outcome(message, ' \u202Eשלום!\u200F\n\n  Six? ')).toBe('שלום!\u200F\n\n  Six?');
});

test.each(['علی\u200Cرضا', 'ශ්\u200Dරී', 'രാമന്\u200D', '葛\u{E0100}城', ...EMOJI])(
  '%s stays whole',
  (typed) => {
    expect([outcome(nameField, typed), outcome(message, typed)]).toEqual([typed, typed]);
  },
);

test.each(EMOJI)('%s is one reaction, however a keyboard spells it', (emoji) => {
  for (const typed of [emoji, emoji.replaceAll('\uFE0F', ''), `${emoji}\uFE0F`, ` ${emoji}\uFE0E`])
    expect(outcome(reaction, typed)).toBe(emoji);
});

test.each(['🔥🔥🔥🔥🔥🔥', '🔥1', '🇳', '🇳🇿🇳🇿', '👍🏽🏽', '1', 'ok', ''])('%j is not a reaction', (typed) => {
  expect(outcome(reaction, typed)).toBe('A reaction must be one emoji.');
});

test.each(['.', ').', '!', '…', '。', '>', '\u200B'])('a link works with %j after it', (tail) => {
  expect(outcome(routes.acceptInvite.params.shape.token, `-aB3_x-${tail}`)).toBe('-aB3_x-');
  expect(outcome(groupCodeField, `acd-347${tail}`)).toBe('ACD347');
});

test('a code from a full-width keyboard and an address copied from a contact card work', () => {
  expect(outcome(groupCodeField, 'ａｃｄ３４７')).toBe('ACD347');
  expect(outcome(emailField, '\u202A Ada@example.com\u202C')).toBe('ada@example.com');
});

test('typed text is refused for its length before it is tidied or matched', () => {
  const checked = [];
  for (const { body } of Object.values(routes)) {
    for (const [name, field] of Object.entries(body?.shape ?? {})) {
      let text = field;
      while (text.def.innerType) text = text.def.innerType;
      if (
        text.type !== 'string' ||
        !text.def.checks?.some(({ _zod }) => _zod.def.check === 'overwrite') ||
        text.format === 'guid'
      )
        continue;
      expect(text.def.checks[0]._zod.def, `Start ${name} with typedText()`).toMatchObject({ abort: true });
      expect(field.safeParse('@'.repeat(50_000)).error.issues[0].code, name).toBe('too_big');
      checked.push(name);
    }
  }
  expect(checked).toEqual(expect.arrayContaining(['email', 'code', 'displayName', 'body', 'emoji']));
});
