export function demoHint(demoEmail?: string): string {
  return demoEmail
    ? `Sign in as ${demoEmail} to meet a made-up crew. Any other address starts afresh, with no code.`
    : 'Any e-mail address signs in, with no code.';
}
