import { posix, relative, sep } from 'node:path';

/** The path from the project's root that an import names, or nothing for a package. */
export function importedPath(file, specifier) {
  if (specifier.startsWith('@/')) return posix.join('mobile', specifier.slice(2));
  return specifier.startsWith('.') ? posix.join(posix.dirname(file), specifier) : undefined;
}

/** An ESLint rule that reports what `faultIn` says of each import of the project's own code. */
export function importRule(faultIn) {
  return {
    meta: { schema: false },
    create(context) {
      const file = relative(context.cwd, context.filename).replaceAll(sep, '/');
      return {
        '[source.type="Literal"]'({ source }) {
          const imported = importedPath(file, source.value);
          const message = imported && faultIn(file, imported, context);
          if (message) context.report({ node: source, message });
        },
      };
    },
  };
}
