import { translated } from "@/data/translations/translated";

export const paywall = translated({
  en: {
    title: "Subscription",
    headline: "More time with Bloom",
    benefits: {
      logging: "Keep logging flow, mood and body",
      guesses: "Guesses that follow each new cycle",
      asking: "Ask Bloom up to 50 questions a day",
    },
    reassurance:
      "Whatever you choose, your logs stay, and Learn is always free.",
    grownUp: {
      title: "Ask a grown-up",
      text: "This costs real money, so decide together.",
    },
    loading: "Getting prices from the store…",
    buy: {
      weekly: "Weekly: {{price}} a week",
      yearly: "Yearly: {{price}} a year",
    },
    renewal:
      "The subscription renews by itself at the same price until it is cancelled. Cancel any time under Subscriptions in your phone's app store.",
    restore: "Restore",
    seePlans: "About the subscription",
    overLimit: "You're subscribed. Bloom can answer more tomorrow.",
    outcome: {
      subscribed: "You're subscribed. Thank you!",
      cancelled: "No problem. Nothing was bought.",
      refused:
        "The store couldn't finish that purchase. A grown-up can check the store account.",
      awaitingApproval: "The store is waiting for a grown-up to say yes.",
      unreachable:
        "The store can't be reached right now. You can try again later.",
      nothingToRestore:
        "The store has no running subscription for this account.",
    },
    status: {
      weekly: "You have the weekly subscription.",
      yearly: "You have the yearly subscription.",
      hoursLeft_one: "Free trial: less than an hour left.",
      hoursLeft_other: "Free trial: {{count}} hours left.",
      ended: "The free trial has ended. Your logs are still here.",
    },
  },
  nb: {
    title: "Abonnement",
    headline: "Mer tid med Bloom",
    benefits: {
      logging: "Fortsett å notere blødning, humør og kropp",
      guesses: "Gjetninger som følger hver ny syklus",
      asking: "Still Bloom opptil 50 spørsmål om dagen",
    },
    reassurance:
      "Uansett hva du velger, beholder du notatene dine, og Lær er alltid gratis.",
    grownUp: {
      title: "Spør en voksen",
      text: "Dette koster ekte penger, så bestem det sammen.",
    },
    loading: "Henter priser fra butikken …",
    buy: {
      weekly: "Ukentlig: {{price}} i uka",
      yearly: "Årlig: {{price}} i året",
    },
    renewal:
      "Abonnementet fornyes av seg selv til samme pris til det sies opp. Si opp når som helst under Abonnementer i appbutikken på telefonen.",
    restore: "Gjenopprett",
    seePlans: "Om abonnementet",
    overLimit: "Du har abonnement. Bloom kan svare på mer i morgen.",
    outcome: {
      subscribed: "Du har abonnement. Tusen takk!",
      cancelled: "Helt i orden. Ingenting ble kjøpt.",
      refused:
        "Butikken fikk ikke fullført kjøpet. En voksen kan sjekke butikkontoen.",
      awaitingApproval: "Butikken venter på at en voksen skal si ja.",
      unreachable:
        "Vi får ikke kontakt med butikken nå. Du kan prøve igjen senere.",
      nothingToRestore:
        "Butikken har ikke noe aktivt abonnement på denne kontoen.",
    },
    status: {
      weekly: "Du har ukesabonnement.",
      yearly: "Du har årsabonnement.",
      hoursLeft_one: "Gratis prøvetid: under en time igjen.",
      hoursLeft_other: "Gratis prøvetid: {{count}} timer igjen.",
      ended: "Prøvetiden er over. Notatene dine er her fortsatt.",
    },
  },
  da: {
    title: "Abonnement",
    headline: "Mere tid med Bloom",
    benefits: {
      logging: "Fortsæt med at notere blødning, humør og krop",
      guesses: "Gæt, der følger hver ny cyklus",
      asking: "Stil Bloom op til 50 spørgsmål om dagen",
    },
    reassurance:
      "Uanset hvad du vælger, beholder du dine noter, og Lær er altid gratis.",
    grownUp: {
      title: "Spørg en voksen",
      text: "Det koster rigtige penge, så beslut det sammen.",
    },
    loading: "Henter priser fra butikken …",
    buy: {
      weekly: "Ugentligt: {{price}} om ugen",
      yearly: "Årligt: {{price}} om året",
    },
    renewal:
      "Abonnementet fornys af sig selv til samme pris, indtil det opsiges. Opsig når som helst under Abonnementer i telefonens appbutik.",
    restore: "Gendan",
    seePlans: "Om abonnementet",
    overLimit: "Du har abonnement. Bloom kan svare på mere i morgen.",
    outcome: {
      subscribed: "Du har abonnement. Mange tak!",
      cancelled: "Helt i orden. Der blev ikke købt noget.",
      refused:
        "Butikken kunne ikke gennemføre købet. En voksen kan tjekke butikskontoen.",
      awaitingApproval: "Butikken venter på, at en voksen siger ja.",
      unreachable:
        "Vi kan ikke få fat i butikken lige nu. Du kan prøve igen senere.",
      nothingToRestore:
        "Butikken har ikke noget aktivt abonnement på denne konto.",
    },
    status: {
      weekly: "Du har ugeabonnement.",
      yearly: "Du har årsabonnement.",
      hoursLeft_one: "Gratis prøvetid: under en time tilbage.",
      hoursLeft_other: "Gratis prøvetid: {{count}} timer tilbage.",
      ended: "Prøvetiden er slut. Dine noter er her stadig.",
    },
  },
});
