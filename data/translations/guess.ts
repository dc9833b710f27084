import { translated } from "@/data/translations/translated";

export const guess = translated({
  en: {
    title: "How Bloom guesses",
    startingGuess:
      "Your last period began on <b>{{start}}</b>. With no cycle to count yet, Bloom starts with <b>{{days}} days</b> and guesses <b>{{guess}}</b>. It may well come earlier or later.",
    counted_one:
      "Your last period began on <b>{{start}}</b>. Your one counted cycle lasted <b>{{days}} days</b>, so Bloom guesses <b>{{guess}}</b>. It may well come earlier or later.",
    counted_other:
      "Your last period began on <b>{{start}}</b>. Your {{count}} counted cycles average <b>{{days}} days</b>, so Bloom guesses <b>{{guess}}</b>. It may well come earlier or later.",
    cycles: "Your cycles",
    whatACycleIs:
      "A cycle is the days from the start of one period to the start of the next.",
    cycleDay: "Day {{day}}",
    standing: {
      current: "The one you are in now",
      counted: "Counted",
      short: "A short gap, so not counted",
      long: "A long gap, so not counted",
      older: "Not counted, as Bloom uses the latest six",
    },
    kit: {
      title: "Keep a kit in your bag",
      text: "A period often comes outside the dots. With a pad and spare underwear, you're ready on any day.",
    },
    forgot: {
      title: "Forgot to log a period?",
      text: "Tap its day in the Calendar to add it, and Bloom guesses again.",
    },
  },
  nb: {
    title: "Slik gjetter Bloom",
    startingGuess:
      "Den siste mensen din startet <b>{{start}}</b>. Bloom har ingen syklus å telle ennå, så Bloom begynner med <b>{{days}} dager</b> og gjetter på <b>{{guess}}</b>. Den kan godt komme før eller etter.",
    counted_one:
      "Den siste mensen din startet <b>{{start}}</b>. Den ene syklusen som teller, varte i <b>{{days}} dager</b>, så Bloom gjetter på <b>{{guess}}</b>. Den kan godt komme før eller etter.",
    counted_other:
      "Den siste mensen din startet <b>{{start}}</b>. De {{count}} syklusene som teller, er på <b>{{days}} dager</b> i snitt, så Bloom gjetter på <b>{{guess}}</b>. Den kan godt komme før eller etter.",
    cycles: "Syklusene dine",
    whatACycleIs:
      "En syklus er dagene fra mensen starter, til den starter neste gang.",
    cycleDay: "Dag {{day}}",
    standing: {
      current: "Den du er i nå",
      counted: "Teller med",
      short: "En kort pause, så den teller ikke",
      long: "En lang pause, så den teller ikke",
      older: "Teller ikke, for Bloom bruker de seks siste",
    },
    kit: {
      title: "Ha en liten pose i sekken",
      text: "Mensen kommer ofte utenfor prikkene. Med et bind og en ekstra truse er du klar uansett dag.",
    },
    forgot: {
      title: "Glemte du å notere mensen?",
      text: "Trykk på dagen i kalenderen og legg den til, så gjetter Bloom på nytt.",
    },
  },
  da: {
    title: "Sådan gætter Bloom",
    startingGuess:
      "Din seneste menstruation startede <b>{{start}}</b>. Der er ingen cyklus at tælle endnu, så Bloom begynder med <b>{{days}} dage</b> og gætter på <b>{{guess}}</b>. Den kan sagtens komme før eller efter.",
    counted_one:
      "Din seneste menstruation startede <b>{{start}}</b>. Den ene cyklus, der tæller, varede <b>{{days}} dage</b>, så Bloom gætter på <b>{{guess}}</b>. Den kan sagtens komme før eller efter.",
    counted_other:
      "Din seneste menstruation startede <b>{{start}}</b>. De {{count}} cyklusser, der tæller, er på <b>{{days}} dage</b> i snit, så Bloom gætter på <b>{{guess}}</b>. Den kan sagtens komme før eller efter.",
    cycles: "Dine cyklusser",
    whatACycleIs:
      "En cyklus er dagene, fra én menstruation starter, til den næste starter.",
    cycleDay: "Dag {{day}}",
    standing: {
      current: "Den, du er i nu",
      counted: "Tæller med",
      short: "En kort pause, så den tæller ikke",
      long: "En lang pause, så den tæller ikke",
      older: "Tæller ikke, for Bloom bruger de seneste seks",
    },
    kit: {
      title: "Tag en lille toilettaske med",
      text: "Menstruationen kommer tit uden for prikkerne. Med et bind og ekstra trusser er du klar alle dage.",
    },
    forgot: {
      title: "Glemte du at notere en menstruation?",
      text: "Tryk på dagen i kalenderen, og tilføj den, så gætter Bloom igen.",
    },
  },
});
