/**
 * One feature's strings. English sets the keys, so a string that another
 * language lacks fails the type check.
 */
export function translated<Strings>(strings: {
  en: Strings;
  nb: NoInfer<Strings>;
  da: NoInfer<Strings>;
}) {
  return strings;
}
