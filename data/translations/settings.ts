import { translated } from "@/data/translations/translated";

export const settings = translated({
  en: {
    title: "Settings",
    language: "Language",
    auto: "Auto",
    disclaimer: {
      title: "Not medical advice",
      text: "Petalhop gives general education, not diagnosis or treatment. Its dates are guesses, and can't be used to prevent pregnancy. If something worries you, talk to a trusted adult or a doctor.",
    },
  },
  nb: {
    title: "Innstillinger",
    language: "Språk",
    auto: "Auto",
    disclaimer: {
      title: "Ikke medisinske råd",
      text: "Petalhop gir generell kunnskap, ikke diagnose eller behandling. Datoene er gjetninger og kan ikke brukes til å unngå graviditet. Er du urolig for noe, så snakk med en voksen du stoler på, eller en lege.",
    },
  },
  da: {
    title: "Indstillinger",
    language: "Sprog",
    auto: "Auto",
    disclaimer: {
      title: "Ikke lægelig rådgivning",
      text: "Petalhop giver generel viden, ikke diagnose eller behandling. Datoerne er gæt og kan ikke bruges til at undgå graviditet. Er du bekymret for noget, så tal med en voksen, du stoler på, eller en læge.",
    },
  },
});
