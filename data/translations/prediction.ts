import { translated } from "@/data/translations/translated";

export const prediction = translated({
  en: {
    outlook: {
      noStart: "Log your first day when it comes.",
      periodDay: "Day {{day}} of your period.",
      periodDayAndNext:
        "Day {{day}} of your period. The next might start in about {{daysToNext}} days.",
      beforeWindow: "Bloom thinks it might start in about {{daysToNext}} days.",
      insideWindow: "It might start any day now.",
      afterWindow:
        "Bloom guessed around {{date}}. Longer gaps are common in the first years.",
    },
    noGuessTitle: "No guess yet",
    noGuessHint: "Had one already? Tap the day it began.",
    title: "Maybe around {{date}}",
    afterWindowTitle: "Every body has its own pace",
    window: "Perhaps {{from}} to {{to}}.",
    startingGuess: "{{days}} days is only a starting guess.",
    average_one: "Your one counted cycle lasted {{days}} days.",
    average_other: "Your cycles average {{days}} days.",
    explain: "How did Bloom guess?",
    showMonth: "Show {{month}}",
  },
  nb: {
    outlook: {
      noStart: "Noter den første dagen når den kommer.",
      periodDay: "Dag {{day}} av mensen.",
      periodDayAndNext:
        "Dag {{day}} av mensen. Den neste kan starte om rundt {{daysToNext}} dager.",
      beforeWindow: "Bloom tror den kan starte om rundt {{daysToNext}} dager.",
      insideWindow: "Den kan starte når som helst nå.",
      afterWindow:
        "Bloom gjettet på rundt {{date}}. Lengre pauser er vanlig de første årene.",
    },
    noGuessTitle: "Ingen gjetning ennå",
    noGuessHint: "Har du allerede hatt mensen? Trykk på dagen den startet.",
    title: "Kanskje rundt {{date}}",
    afterWindowTitle: "Alle kropper har sitt eget tempo",
    window: "Kanskje mellom {{from}} og {{to}}.",
    startingGuess: "{{days}} dager er bare en første gjetning.",
    average_one: "Den ene syklusen som teller, varte i {{days}} dager.",
    average_other: "Syklusene dine er på {{days}} dager i snitt.",
    explain: "Hvordan gjettet Bloom?",
    showMonth: "Vis {{month}}",
  },
  da: {
    outlook: {
      noStart: "Notér den første dag, når den kommer.",
      periodDay: "Dag {{day}} af din menstruation.",
      periodDayAndNext:
        "Dag {{day}} af din menstruation. Den næste starter måske om cirka {{daysToNext}} dage.",
      beforeWindow:
        "Bloom tror, den måske starter om cirka {{daysToNext}} dage.",
      insideWindow: "Den kan starte når som helst nu.",
      afterWindow:
        "Bloom gættede på omkring {{date}}. Længere pauser er almindelige de første år.",
    },
    noGuessTitle: "Intet gæt endnu",
    noGuessHint:
      "Har du allerede haft menstruation? Tryk på den dag, den startede.",
    title: "Måske omkring {{date}}",
    afterWindowTitle: "Alle kroppe har deres eget tempo",
    window: "Måske mellem {{from}} og {{to}}.",
    startingGuess: "{{days}} dage er kun et første gæt.",
    average_one: "Den ene cyklus, der tæller, varede {{days}} dage.",
    average_other: "Dine cyklusser er på {{days}} dage i snit.",
    explain: "Hvordan gættede Bloom?",
    showMonth: "Vis {{month}}",
  },
});
