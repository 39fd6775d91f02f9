import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import { redactError } from './redact-error.ts';

describe('redactError', () => {
  it.each([
    ['the message', new Error('No world is named Secret')],
    ['a message line that looks like a frame', new Error('Bad note:\n    at Secret (base:12:64)')],
    ['the cause', new Error('Write failed.', { cause: 'Secret' })],
    ['the name', Object.assign(new Error('Write failed.'), { name: 'Secret' })],
    ['an added property', Object.assign(new Error('Write failed.'), { inviteCode: 'Secret' })],
    ['a thrown string', 'Secret'],
    ['a thrown object', { message: 'Secret', stack: '    at Secret (base:1:1)' }],
  ])('drops text in %s', (_description, error) => {
    expect(inspect(redactError(error), { showHidden: true })).not.toContain('Secret');
  });

  it('keeps the class name and the frames of a Hermes stack', () => {
    const frames = ['    at ListRow (address at index.bundle:1:52341)', '    at map (native)'];
    const error = new TypeError('Secret');
    error.stack = ['TypeError: Secret', ...frames].join('\n');
    expect(redactError(error).stack).toBe(['TypeError', ...frames].join('\n'));
  });
});
