import type { Language } from "@/constants/languages";
import type { AnswerProvider } from "@/server/answerProvider";
import { isUrgent } from "@/services/urgentTopics";

type Canned = Record<Language, string>;

const TOPICS: (Canned & { about: RegExp })[] = [
  {
    about: /swim|svøm|bade/i,
    en: "You can swim on your period! Pads don't work in water, so ask a grown-up about period swimwear, a tampon or a cup.",
    nb: "Du kan svømme når du har mensen! Bind virker ikke i vann, så spør en voksen om mensbadetøy, tampong eller menskopp.",
    da: "Du kan godt svømme med menstruation! Bind virker ikke i vand, så spørg en voksen om menstruationsbadetøj, tampon eller kop.",
  },
  {
    about: /cramp|hurt|pain|smerte|ondt|kramp/i,
    en: "Cramps are common for two or three days. Something warm on your tummy can help. Ask a grown-up before taking medicine.",
    nb: "Menssmerter er vanlig i to eller tre dager. Noe varmt på magen kan hjelpe. Spør en voksen før du tar medisin.",
    da: "Kramper er almindelige i to eller tre dage. Noget varmt på maven kan hjælpe. Spørg en voksen, før du tager medicin.",
  },
  {
    about: /pad|tampon|bind/i,
    en: "Change a pad or tampon every 4 to 6 hours, and put the old one in the bin. At night, a pad is best.",
    nb: "Bytt bind eller tampong etter 4 til 6 timer, og kast det brukte i søpla. Om natta er bind best.",
    da: "Skift bind eller tampon efter 4 til 6 timer, og smid det brugte i skraldespanden. Om natten er bind bedst.",
  },
  {
    about: /pms|mood|sad|humør|trist|ked af/i,
    en: "Big feelings before a period are common. Sleep, regular meals and moving can help, and so can talking to someone you trust.",
    nb: "Store følelser før mensen er vanlig. Søvn, faste måltider og bevegelse kan hjelpe. Det kan også en prat med noen du stoler på.",
    da: "Store følelser før menstruation er almindelige. Søvn, faste måltider og bevægelse kan hjælpe. Det kan en snak med en, du stoler på, også.",
  },
  {
    about: /first|første/i,
    en: "Most people get their first period between 10 and 16. It may be just a few red or brown spots.",
    nb: "De fleste får mensen første gang mellom 10 og 16 år. Det er kanskje bare noen røde eller brune flekker.",
    da: "De fleste får deres første menstruation mellem 10 og 16 år. Det er måske kun et par røde eller brune pletter.",
  },
  {
    about: /regular|normal|regelm|ujevn|ujævn/i,
    en: "Cycles are often uneven for the first two or three years. If more than 90 days go by between periods, tell a trusted adult.",
    nb: "Syklusene er ofte ujevne de første to eller tre årene. Går det mer enn 90 dager mellom hver mensen, så si det til en voksen.",
    da: "Cyklusserne er tit ujævne de første to eller tre år. Går der mere end 90 dage mellem to menstruationer, så sig det til en voksen.",
  },
];

const URGENT: Canned = {
  en: "I'm glad you told me. This isn't your fault, and you shouldn't be alone with it.",
  nb: "Så bra at du sa det. Dette er ikke din skyld, og du skal ikke være alene med det.",
  da: "Hvor er det godt, at du sagde det. Det er ikke din skyld, og du skal ikke være alene med det.",
};

const ANYTHING_ELSE: Canned = {
  en: "That's a good question. I don't know this one, but a trusted adult or your school nurse can help.",
  nb: "Det er et godt spørsmål. Dette vet jeg ikke, men en voksen du stoler på, eller helsesykepleieren kan hjelpe.",
  da: "Det er et godt spørgsmål. Det ved jeg ikke, men en voksen, du stoler på, eller sundhedsplejersken kan hjælpe.",
};

export const fakeAnswers: AnswerProvider = {
  async answer({ question, language }) {
    if (isUrgent(question)) return { text: URGENT[language], urgent: true };
    const canned =
      TOPICS.find(({ about }) => about.test(question)) ?? ANYTHING_ELSE;
    return { text: canned[language], urgent: false };
  },
};
