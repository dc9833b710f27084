import { translated } from "@/data/translations/translated";

export const help = translated({
  en: {
    title: "Need help now?",
    tellAnAdult: "Tell a trusted adult now",
    who: "A parent, a teacher or the school nurse. If one doesn't listen, tell another. It isn't your fault, and you deserve help.",
    onlyAComputer: "Bloom is a computer and cannot send help.",
    emergencyPrompt:
      "If you are in danger or feel very ill, call your local emergency number (112 in Europe).",
    line: {
      emergency: "Emergency",
      ambulance: "Ambulance",
      police: "Police",
      talk: "Someone to talk to",
    },
    call: "{{name}}: call {{number}}",
    cannotCall:
      "This device couldn't start the call. Dial the number on a phone.",
  },
  nb: {
    title: "Trenger du hjelp nå?",
    tellAnAdult: "Si fra nå til en voksen du stoler på",
    who: "En forelder, en lærer eller helsesykepleieren. Hvis én ikke hører på deg, så si det til en annen. Det er ikke din skyld, og du fortjener hjelp.",
    onlyAComputer: "Bloom er en datamaskin og kan ikke sende hjelp.",
    emergencyPrompt:
      "Er du i fare eller føler deg veldig syk, så ring nødnummeret der du er (i Norge: 113 for ambulanse, 112 for politi).",
    line: {
      emergency: "Nødnummer",
      ambulance: "Ambulanse",
      police: "Politi",
      talk: "Noen å snakke med",
    },
    call: "{{name}}: ring {{number}}",
    cannotCall: "Denne enheten fikk ikke ringt. Slå nummeret på en telefon.",
  },
  da: {
    title: "Brug for hjælp nu?",
    tellAnAdult: "Sig det nu til en voksen, du stoler på",
    who: "En forælder, en lærer eller sundhedsplejersken. Hvis én ikke lytter, så sig det til en anden. Det er ikke din skyld, og du fortjener hjælp.",
    onlyAComputer: "Bloom er en computer og kan ikke sende hjælp.",
    emergencyPrompt:
      "Er du i fare, eller føler du dig meget syg, så ring til alarmnummeret, hvor du er (112 i Europa).",
    line: {
      emergency: "Alarm",
      ambulance: "Ambulance",
      police: "Politi",
      talk: "Nogen at tale med",
    },
    call: "{{name}}: ring {{number}}",
    cannotCall: "Denne enhed kunne ikke ringe op. Tast nummeret på en telefon.",
  },
});
