import { LANGUAGES } from "@/constants/languages";
import { articlesIn } from "@/services/articles";

describe.each(LANGUAGES.flatMap(articlesIn))("$id in $locale", ({ body }) => {
  test("is a short read", () => {
    const words = body.match(/[\p{L}\d'-]*[\p{L}\d]/gu).length;
    expect(words).toBeGreaterThanOrEqual(200);
    expect(words).toBeLessThanOrEqual(350);
  });

  test("ends with when to talk to an adult or a doctor", () => {
    expect(body.split("## ").at(-1)).toMatch(
      /(adult|voksen).*(doctor|lege|læge)/s,
    );
  });
});
