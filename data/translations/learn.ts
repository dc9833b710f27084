import { translated } from "@/data/translations/translated";

export const learn = translated({
  en: {
    intro: "Short reads, always free",
    offline: "They work without the internet too.",
    minutes_one: "{{count}} minute to read",
    minutes_other: "{{count}} minutes to read",
  },
  nb: {
    intro: "Korte tekster, alltid gratis",
    offline: "De virker uten internett også.",
    minutes_one: "{{count}} minutt å lese",
    minutes_other: "{{count}} minutter å lese",
  },
  da: {
    intro: "Korte tekster, altid gratis",
    offline: "De virker også uden internet.",
    minutes_one: "{{count}} minut at læse",
    minutes_other: "{{count}} minutter at læse",
  },
});
