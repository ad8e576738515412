/**
 * Joins the truthy entries of `classNames`. It resolves no conflicts: of two classes that set one
 * property, the stylesheet's order decides, not the argument order.
 */
export function joinClassNames(...classNames: (string | false | undefined)[]): string {
  return classNames.filter(Boolean).join(' ');
}
