import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export function getButton(scope: Scope, name: string) {
  return scope.getByRole('button', { name, exact: true });
}

/** Returns the list row whose label starts with `name`. Its badges are siblings of this button. */
export function getRow(scope: Scope, name: string) {
  return scope.getByRole('button', { name: new RegExp(`^${RegExp.escape(name)}, `) });
}
