import { translated } from "@/data/translations/translated";

export const welcome = translated({
  en: {
    title: "Hi, I'm Bloom!",
    intro:
      "I'll keep you company through your first period and the ones after it.",
    privacy: {
      title: "Just for you",
      text: "What you log stays on this phone. There is no account, and we never see it.",
    },
    advice: {
      title: "Not medical advice",
      text: "I can explain things, but I'm not a doctor. If something worries you, tell a trusted adult.",
    },
    trial: {
      title: "Free for 3 days",
      text: "Try logging and one question. After 3 days, logging and asking need a subscription. Learn, your calendar and your reminder stay free. Nothing is charged unless you subscribe.",
    },
    started: "Has your period started yet?",
    optional: "You can skip this.",
    notYet: "Not yet",
    pickStart:
      "Tap the first day of your most recent period. Not sure? You can add it later.",
    picked: "Your most recent period began on {{date}}.",
    start: "Let's start",
  },
  nb: {
    title: "Hei, jeg er Bloom!",
    intro:
      "Jeg holder deg med selskap når du får mensen for første gang, og i tiden etterpå.",
    privacy: {
      title: "Bare for deg",
      text: "Det du noterer, blir på denne telefonen. Du trenger ingen konto, og vi ser det aldri.",
    },
    advice: {
      title: "Ikke medisinske råd",
      text: "Jeg kan forklare ting, men jeg er ikke lege. Er du urolig for noe, så si det til en voksen du stoler på.",
    },
    trial: {
      title: "Gratis i 3 dager",
      text: "Prøv å notere og still ett spørsmål. Etter 3 dager trenger du et abonnement for å notere og spørre. Lær, kalenderen og påminnelsen er fortsatt gratis. Det koster ingenting hvis du ikke abonnerer.",
    },
    started: "Har du fått mensen ennå?",
    optional: "Du kan hoppe over dette.",
    notYet: "Ikke ennå",
    pickStart:
      "Trykk på den første dagen sist du hadde mensen. Usikker? Du kan legge den til senere.",
    picked: "Den siste mensen din startet {{date}}.",
    start: "Sett i gang",
  },
  da: {
    title: "Hej, jeg er Bloom!",
    intro:
      "Jeg holder dig med selskab under din første menstruation og dem, der kommer efter.",
    privacy: {
      title: "Kun for dig",
      text: "Det, du noterer, bliver på denne telefon. Der er ingen konto, og vi ser det aldrig.",
    },
    advice: {
      title: "Ikke lægelig rådgivning",
      text: "Jeg kan forklare ting, men jeg er ikke læge. Er du bekymret for noget, så sig det til en voksen, du stoler på.",
    },
    trial: {
      title: "Gratis i 3 dage",
      text: "Prøv at notere, og stil ét spørgsmål. Efter 3 dage kræver det et abonnement at notere og spørge. Lær, kalenderen og påmindelsen er stadig gratis. Det koster intet, hvis du ikke abonnerer.",
    },
    started: "Har du fået menstruation endnu?",
    optional: "Du kan springe dette over.",
    notYet: "Ikke endnu",
    pickStart:
      "Tryk på den første dag i din seneste menstruation. I tvivl? Du kan tilføje den senere.",
    picked: "Din seneste menstruation startede {{date}}.",
    start: "Kom i gang",
  },
});
