import { translated } from "@/data/translations/translated";

export const parents = translated({
  en: {
    title: "For parents",
    summary: "What is stored, and what is sent",
    stored: {
      title: "What is stored",
      text: "Daily logs, the streak, settings, the subscription's status and the latest {{messages}} messages of Ask Bloom are stored on this phone only. There are no accounts, adverts, analytics or crash reports, and we never receive the logs.",
    },
    sent: {
      title: "What leaves the phone",
      text: "When your child uses Ask Bloom, the question and the app's language go to our server, which passes them to an AI model. A subscriber's request also carries the store's proof of purchase, used to count the 50 questions a day. Like any server, ours sees the phone's internet address. It keeps no address and no question. Purchases go through the app store.",
    },
    answers: {
      title: "AI answers can be wrong",
      text: "Bloom is a computer helper. Nobody watches the chat, and it cannot alert you or send help. When a question sounds like danger, it shows help numbers and says to tell a trusted adult, but it can miss things.",
    },
    code: {
      title: "The secret code",
      text: "The code keeps people out of the app, but it does not encrypt the data, so use the phone's own lock too. Nobody can recover a forgotten code. The only way back in erases everything.",
    },
    backup: {
      title: "There is no backup",
      text: "The data is kept out of cloud backups, so a lost phone means a lost history. Erase all data, in Settings, removes everything from the phone. It does not cancel a subscription: do that in the app store.",
    },
  },
  nb: {
    title: "For foreldre",
    summary: "Hva som lagres, og hva som sendes",
    stored: {
      title: "Dette lagres",
      text: "Daglige notater, dager på rad, innstillinger, status for abonnementet og de siste {{messages}} meldingene i Spør Bloom lagres bare på denne telefonen. Det finnes ingen kontoer, reklame, analyse eller krasjrapporter, og vi mottar aldri notatene.",
    },
    sent: {
      title: "Dette forlater telefonen",
      text: "Når barnet bruker Spør Bloom, sendes spørsmålet og appens språk til serveren vår, som gir dem videre til en KI-modell. For abonnenter følger også butikkens kjøpsbevis med, for å telle de 50 spørsmålene per dag. Serveren vår ser telefonens internettadresse, slik alle servere gjør. Den tar ikke vare på adresser eller spørsmål. Kjøp går gjennom appbutikken.",
    },
    answers: {
      title: "KI-svar kan være feil",
      text: "Bloom er en datahjelper. Ingen følger med på chatten, og den kan ikke varsle deg eller sende hjelp. Når et spørsmål tyder på fare, viser den hjelpenumre og ber barnet si fra til en voksen, men den kan overse ting.",
    },
    code: {
      title: "Den hemmelige koden",
      text: "Koden holder andre ute av appen, men den krypterer ikke dataene, så bruk telefonens egen lås også. Ingen kan finne igjen en glemt kode. Den eneste veien inn igjen sletter alt.",
    },
    backup: {
      title: "Det finnes ingen sikkerhetskopi",
      text: "Dataene holdes utenfor sikkerhetskopier i skyen, så en mistet telefon betyr mistet historikk. Slett alle data, i Innstillinger, fjerner alt fra telefonen. Det sier ikke opp et abonnement. Det gjør du i appbutikken.",
    },
  },
  da: {
    title: "Til forældre",
    summary: "Hvad der gemmes, og hvad der sendes",
    stored: {
      title: "Dette gemmes",
      text: "Daglige noter, dage i træk, indstillinger, abonnementets status og de seneste {{messages}} beskeder i Spørg Bloom gemmes kun på denne telefon. Der er ingen konti, reklamer, analyser eller nedbrudsrapporter, og vi modtager aldrig noterne.",
    },
    sent: {
      title: "Dette forlader telefonen",
      text: "Når dit barn bruger Spørg Bloom, sendes spørgsmålet og appens sprog til vores server, som giver dem videre til en AI-model. For abonnenter følger butikkens købsbevis også med, så de 50 spørgsmål om dagen kan tælles. Vores server ser telefonens internetadresse, som alle servere gør. Den gemmer hverken adresser eller spørgsmål. Køb går gennem appbutikken.",
    },
    answers: {
      title: "AI-svar kan være forkerte",
      text: "Bloom er en computerhjælper. Ingen holder øje med chatten, og den kan ikke give dig besked eller sende hjælp. Når et spørgsmål tyder på fare, viser den hjælpenumre og beder barnet sige det til en voksen, men den kan overse ting.",
    },
    code: {
      title: "Den hemmelige kode",
      text: "Koden holder andre ude af appen, men den krypterer ikke dataene, så brug også telefonens egen lås. Ingen kan genskabe en glemt kode. Den eneste vej ind igen sletter alt.",
    },
    backup: {
      title: "Der er ingen sikkerhedskopi",
      text: "Dataene holdes ude af sikkerhedskopier i skyen, så en mistet telefon betyder en mistet historik. Slet alle data, under Indstillinger, fjerner alt fra telefonen. Det opsiger ikke et abonnement. Det gør du i appbutikken.",
    },
  },
});
