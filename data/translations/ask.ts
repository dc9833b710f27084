import { translated } from "@/data/translations/translated";

export const ask = translated({
  en: {
    banner:
      "Bloom is a computer helper, not a doctor. Only your question is sent, so leave out names.",
    empty: {
      title: "No question is silly",
      text: "Ask me about periods and growing up.",
    },
    label: "Your question",
    placeholder: "Type a question",
    send: "Send",
    length: "{{used}} of {{most}} characters",
    speaker: { user: "You", bot: "Bloom" },
    sending: "Bloom is typing…",
    queued: "No internet — your question is saved, tap to send later.",
    failed: "Bloom couldn't answer this one.",
    problem: {
      blank: "Type a question first.",
      tooLong: "That's a bit long. Try {{most}} characters or fewer.",
      busy: "Bloom is still answering. One question at a time.",
    },
    clear: {
      button: "Clear chat",
      title: "Clear the chat?",
      text: "Your questions and Bloom's answers will be removed from this phone.",
      confirm: "Yes, clear it",
    },
  },
  nb: {
    banner:
      "Bloom er en datahjelper, ikke en lege. Bare spørsmålet ditt sendes, så ikke skriv navn.",
    empty: {
      title: "Ingen spørsmål er dumme",
      text: "Spør meg om mensen og puberteten.",
    },
    label: "Spørsmålet ditt",
    placeholder: "Skriv et spørsmål",
    send: "Send",
    length: "{{used}} av {{most}} tegn",
    speaker: { user: "Du", bot: "Bloom" },
    sending: "Bloom skriver …",
    queued:
      "Ingen nettilgang – spørsmålet er lagret, trykk for å sende senere.",
    failed: "Bloom fikk ikke svart på dette.",
    problem: {
      blank: "Skriv et spørsmål først.",
      tooLong: "Det ble litt langt. Prøv med høyst {{most}} tegn.",
      busy: "Bloom svarer fortsatt. Ett spørsmål om gangen.",
    },
    clear: {
      button: "Tøm chatten",
      title: "Vil du tømme chatten?",
      text: "Spørsmålene dine og svarene fra Bloom fjernes fra denne telefonen.",
      confirm: "Ja, tøm den",
    },
  },
  da: {
    banner:
      "Bloom er en computerhjælper, ikke en læge. Kun dit spørgsmål sendes, så skriv ikke navne.",
    empty: {
      title: "Ingen spørgsmål er dumme",
      text: "Spørg mig om menstruation og pubertet.",
    },
    label: "Dit spørgsmål",
    placeholder: "Skriv et spørgsmål",
    send: "Send",
    length: "{{used}} af {{most}} tegn",
    speaker: { user: "Dig", bot: "Bloom" },
    sending: "Bloom skriver …",
    queued: "Intet internet – dit spørgsmål er gemt, tryk for at sende senere.",
    failed: "Bloom kunne ikke svare på dette.",
    problem: {
      blank: "Skriv et spørgsmål først.",
      tooLong: "Det blev lidt langt. Prøv med højst {{most}} tegn.",
      busy: "Bloom er stadig ved at svare. Ét spørgsmål ad gangen.",
    },
    clear: {
      button: "Ryd chatten",
      title: "Vil du rydde chatten?",
      text: "Dine spørgsmål og Blooms svar fjernes fra denne telefon.",
      confirm: "Ja, ryd den",
    },
  },
});
