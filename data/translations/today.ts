import { translated } from "@/data/translations/translated";

export const today = translated({
  en: {
    greeting: {
      sleepy: "How are you today?",
      cheering: "Thanks for telling me!",
      happy: "Lovely to see you!",
    },
    bunny: {
      sleepy: "Bloom the bunny is sleepy",
      cheering: "Bloom the bunny is cheering",
      happy: "Bloom the bunny is happy",
    },
    streak_one: "{{count}} day in a row",
    streak_other: "{{count}} days in a row",
    confetti: { little: "A little confetti", shower: "A shower of confetti" },
    anotherDay: "Another day",
    pickDay: "Which day do you want to log?",
    pastDay: "You're logging an earlier day",
    backToToday: "Back to today",
  },
  nb: {
    greeting: {
      sleepy: "Hvordan har du det i dag?",
      cheering: "Takk for at du sa det!",
      happy: "Så fint å se deg!",
    },
    bunny: {
      sleepy: "Kaninen Bloom er søvnig",
      cheering: "Kaninen Bloom jubler",
      happy: "Kaninen Bloom er glad",
    },
    streak_one: "{{count}} dag på rad",
    streak_other: "{{count}} dager på rad",
    confetti: { little: "Litt konfetti", shower: "Et regn av konfetti" },
    anotherDay: "En annen dag",
    pickDay: "Hvilken dag vil du notere?",
    pastDay: "Du noterer en tidligere dag",
    backToToday: "Tilbake til i dag",
  },
  da: {
    greeting: {
      sleepy: "Hvordan har du det i dag?",
      cheering: "Tak, fordi du fortalte det!",
      happy: "Dejligt at se dig!",
    },
    bunny: {
      sleepy: "Kaninen Bloom er søvnig",
      cheering: "Kaninen Bloom jubler",
      happy: "Kaninen Bloom er glad",
    },
    streak_one: "{{count}} dag i træk",
    streak_other: "{{count}} dage i træk",
    confetti: { little: "Lidt konfetti", shower: "En regn af konfetti" },
    anotherDay: "En anden dag",
    pickDay: "Hvilken dag vil du notere?",
    pastDay: "Du noterer en tidligere dag",
    backToToday: "Tilbage til i dag",
  },
});
