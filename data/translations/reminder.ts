import { translated } from "@/data/translations/translated";

export const reminder = translated({
  en: {
    // Anyone can read a lock screen, so these give nothing away.
    notification: {
      title: "A little heads-up from Bloom 🐰",
      body: "Maybe pack your kit today.",
    },
    title: "Reminder",
    toggle: "Remind me",
    preview: "It only says: “{{body}}”",
    lead: "How long before Bloom's guess?",
    due: "The next reminder comes on {{date}} at 6 in the evening.",
    noPrediction:
      "No reminder yet. Bloom needs one logged period to guess from.",
    timePassed:
      "No reminder this time, because its moment has already passed. Log your next period to get a new one.",
    denied:
      "Petalhop isn't allowed to send notifications. Allow them in your phone's settings, then turn this on again.",
    failed:
      "The phone couldn't update the reminder. Flip the switch to try again.",
    openSettings: "Open phone settings",
  },
  nb: {
    notification: {
      title: "Et lite hint fra Bloom 🐰",
      body: "Kanskje lurt å pakke tingene dine i dag.",
    },
    title: "Påminnelse",
    toggle: "Minn meg på det",
    preview: "Det står bare: «{{body}}»",
    lead: "Hvor lenge før Blooms gjetning?",
    due: "Neste påminnelse kommer {{date}} klokka 18.",
    noPrediction:
      "Ingen påminnelse ennå. Bloom kan først gjette når du har notert mensen én gang.",
    timePassed:
      "Ingen påminnelse denne gangen, for tidspunktet er allerede passert. Noter neste mensen, så får du en ny.",
    denied:
      "Petalhop har ikke lov til å sende varsler. Tillat dem i innstillingene på telefonen, og slå på dette igjen.",
    failed:
      "Telefonen fikk ikke oppdatert påminnelsen. Trykk på bryteren for å prøve igjen.",
    openSettings: "Åpne telefonens innstillinger",
  },
  da: {
    notification: {
      title: "Et lille praj fra Bloom 🐰",
      body: "Måske skal du pakke dine ting i dag.",
    },
    title: "Påmindelse",
    toggle: "Mind mig om det",
    preview: "Der står kun: “{{body}}”",
    lead: "Hvor længe før Blooms gæt?",
    due: "Næste påmindelse kommer {{date}} klokken 18.",
    noPrediction:
      "Ingen påmindelse endnu. Bloom kan først gætte, når du har noteret én menstruation.",
    timePassed:
      "Ingen påmindelse denne gang, for tidspunktet er allerede passeret. Notér din næste menstruation, så får du en ny.",
    denied:
      "Petalhop har ikke lov til at sende notifikationer. Tillad dem i telefonens indstillinger, og slå dette til igen.",
    failed:
      "Telefonen kunne ikke opdatere påmindelsen. Tryk på kontakten for at prøve igen.",
    openSettings: "Åbn telefonens indstillinger",
  },
});
