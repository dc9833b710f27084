import { translated } from "@/data/translations/translated";

export const notes = translated({
  en: {
    irregular: {
      title: "Early cycles can be irregular",
      text: "That's normal. Your body is finding its own rhythm.",
    },
    forgotten: {
      title: "Were {{dates}} period days too?",
      text: "Days are easy to forget. Your answer helps Bloom guess.",
    },
    onlySpotting: {
      title: "A first period is often just a few spots",
      text: "If you think this is your period, choose Light.",
    },
    care: {
      title: "Worth a little chat",
      longPeriod:
        "You logged more than 7 period days this time. That's worth telling a trusted adult, a school nurse or a doctor.",
      longGap:
        "It's been 90 days or more since the last period you logged. Maybe one just wasn't logged. If none came, that's worth telling a trusted adult, a school nurse or a doctor.",
    },
  },
  nb: {
    irregular: {
      title: "De første syklusene kan være ujevne",
      text: "Det er helt normalt. Kroppen din finner sin egen rytme.",
    },
    forgotten: {
      title: "Hadde du mensen {{dates}} også?",
      text: "Det er lett å glemme noen dager. Svaret ditt hjelper Bloom å gjette.",
    },
    onlySpotting: {
      title: "Den første mensen er ofte bare noen flekker",
      text: "Hvis du tror dette er mensen, velger du Lett.",
    },
    care: {
      title: "Verdt en liten prat",
      longPeriod:
        "Du har notert mer enn 7 dager med mensen denne gangen. Det er lurt å si til en voksen du stoler på, helsesykepleieren eller en lege.",
      longGap:
        "Det er 90 dager eller mer siden du sist noterte at mensen startet. Kanskje den bare ikke ble notert. Hvis den ikke har kommet, er det lurt å si det til en voksen du stoler på, helsesykepleieren eller en lege.",
    },
  },
  da: {
    irregular: {
      title: "De første cyklusser kan være ujævne",
      text: "Det er helt normalt. Din krop er ved at finde sin egen rytme.",
    },
    forgotten: {
      title: "Havde du også menstruation {{dates}}?",
      text: "Det er let at glemme nogle dage. Dit svar hjælper Bloom med at gætte.",
    },
    onlySpotting: {
      title: "Den første menstruation er tit kun et par pletter",
      text: "Hvis du tror, det er din menstruation, så vælg Let.",
    },
    care: {
      title: "En lille snak værd",
      longPeriod:
        "Du har noteret mere end 7 dage med menstruation denne gang. Det er en god idé at sige det til en voksen, du stoler på, sundhedsplejersken eller en læge.",
      longGap:
        "Det er 90 dage eller mere siden den seneste menstruation, du noterede. Måske blev den næste bare ikke noteret. Hvis den ikke er kommet, er det en god idé at sige det til en voksen, du stoler på, sundhedsplejersken eller en læge.",
    },
  },
});
