import { translated } from "@/data/translations/translated";

export const storage = translated({
  en: {
    saveFailed: "Your last change isn't saved yet. The phone may be full.",
    unreadable: {
      title: "Bloom can't open your logs",
      text: "Nothing has been changed or erased. Try again, or restart your phone. A grown-up can help.",
    },
    newerVersion: {
      title: "Petalhop needs an update",
      text: "Your logs were saved by a newer Petalhop. They are safe. Update the app to open them.",
    },
    eraseFailed: {
      title: "Erasing didn't finish",
      text: "Some of your data may still be on this phone.",
    },
    backToApp: "Back to the app",
    erase: {
      button: "Erase all data",
      title: "Erase everything?",
      text: "Your logs, chat, streak, settings and secret code will be gone for good. A subscription is kept by the store, and can be restored.",
      confirm: "Yes, erase everything",
    },
  },
  nb: {
    saveFailed:
      "Den siste endringen er ikke lagret ennå. Telefonen kan være full.",
    unreadable: {
      title: "Bloom får ikke åpnet notatene dine",
      text: "Ingenting er endret eller slettet. Prøv igjen, eller start telefonen på nytt. En voksen kan hjelpe deg.",
    },
    newerVersion: {
      title: "Petalhop må oppdateres",
      text: "Notatene dine ble lagret av en nyere Petalhop. De er trygge. Oppdater appen for å åpne dem.",
    },
    eraseFailed: {
      title: "Slettingen ble ikke ferdig",
      text: "Noe av det du har lagret, kan fortsatt ligge på telefonen.",
    },
    backToApp: "Tilbake til appen",
    erase: {
      button: "Slett alle data",
      title: "Vil du slette alt?",
      text: "Notater, chat, dager på rad, innstillinger og hemmelig kode blir borte for godt. Et abonnement ligger hos butikken og kan gjenopprettes.",
      confirm: "Ja, slett alt",
    },
  },
  da: {
    saveFailed:
      "Din seneste ændring er ikke gemt endnu. Telefonen er måske fuld.",
    unreadable: {
      title: "Bloom kan ikke åbne dine noter",
      text: "Intet er ændret eller slettet. Prøv igen, eller genstart telefonen. En voksen kan hjælpe dig.",
    },
    newerVersion: {
      title: "Petalhop skal opdateres",
      text: "Dine noter blev gemt af en nyere Petalhop. De er i god behold. Opdater appen for at åbne dem.",
    },
    eraseFailed: {
      title: "Sletningen blev ikke færdig",
      text: "Noget af det, du har gemt, ligger måske stadig på telefonen.",
    },
    backToApp: "Tilbage til appen",
    erase: {
      button: "Slet alle data",
      title: "Vil du slette alt?",
      text: "Noter, chat, dage i træk, indstillinger og hemmelig kode forsvinder for altid. Et abonnement ligger hos butikken og kan gendannes.",
      confirm: "Ja, slet alt",
    },
  },
});
