import type { ArticleTexts } from "@/data/articles/article";

export const da: ArticleTexts = {
  "first-period": {
    title: "Din første menstruation",
    body: `
Nederst i maven sidder din livmoder. Når du bliver ældre, begynder den at lave en blød hinde på indersiden. En gang imellem slipper hinden, og så kommer der lidt blod ud af skeden. Det er menstruation. Du er ikke kommet til skade, og det er ikke ulækkert.

## Hvornår kommer den?
De fleste får den første, når de er mellem 10 og 16 år, tit som 12- eller 13-årige. Nogle får den allerede som 8-årige. Den kommer gerne cirka to år efter, at kroppen er begyndt at forandre sig.
Nogle måneder før kan du se hvide pletter i trusserne. Det hedder udflåd og er helt normalt.

## Hvordan er det?
Første gang er det måske kun et par røde eller brune pletter. En menstruation varer fra 2 til 7 dage. Blodet kommer langsomt, så du kan nå på toilettet.

## Når det sker
- Sæt et bind i trusserne.
- Har du ikke et bind? Foldet toiletpapir holder et lille stykke tid.
- I skolen kan du bede en lærer eller sundhedsplejersken om et bind. De har hjulpet mange før dig.
- Har du fået en plet? Bind en trøje om livet, og skyl pletten i koldt vand senere.

## Hvornår skal du tale med nogen?
Sig det til en voksen, du stoler på, når den kommer, så du kan få det, du har brug for. Er det svært at sige, kan du skrive en seddel: "Jeg tror, jeg har fået menstruation."
Er du 15 år og har ikke fået den endnu, så bed en voksen tage med til lægen.
`,
  },
  cramps: {
    title: "Kramper og ondt i maven",
    body: `
Livmoderen er en muskel. Når du har menstruation, trækker den sig sammen for at få hinden på indersiden ud. Det kan føles som en murren nederst i maven eller i ryggen. Det kaldes kramper.
Kramper er almindelige og varer som regel to eller tre dage. Nogle har dem hver gang, andre næsten aldrig.

## Det kan hjælpe
- Hold noget varmt mod maven, for eksempel en varmedunk i et håndklæde. Bed en voksen om at fylde den.
- Tag et varmt bad.
- Bevæg dig roligt. Gå en tur, stræk ud, eller dans lidt.
- Put dig, og hvil dig, når du har brug for det.
Medicin kan også hjælpe, men spørg altid en voksen, før du tager noget. Børn må ikke tage aspirin (acetylsalicylsyre), medmindre en læge har sagt det.

## Kan jeg gøre, som jeg plejer?
Ja! Du kan sagtens gå i skole, dyrke sport og svømme, når du har menstruation. Tag det i dit eget tempo. Får du ondt i timen, kan du bare sige, at du har ondt i maven, og bede om en pause.

## Hvornår skal du tale med nogen?
Du behøver aldrig at holde smerter ud alene. Sig det til en voksen, du stoler på, og gå til lægen, hvis du må blive hjemme fra skole eller droppe ting, du kan lide. Når du noterer kramperne her, er det lettere at vise, hvor tit de kommer.
Få hjælp med det samme, hvis du bløder meget og føler, at du skal besvime.
`,
  },
  products: {
    title: "Bind og andre produkter",
    body: `
Der er flere måder at opsamle blodet på. Den rigtige er den, der føles bedst for dig, og du må skifte mening, når du vil.

## Bind
Mange begynder med bind. Tag papiret af, og tryk den klistrede side fast i trusserne. Har bindet vinger, folder du dem ind under.
Skift efter 4 til 6 timer eller før, hvis det føles vådt. Rul det sammen, og smid det i skraldespanden, aldrig i toilettet.

## Trusser til menstruation
De ligner almindelige trusser, men suger blodet op. Du vasker dem og bruger dem igen.

## Tampon og kop
En tampon eller menstruationskop sættes op i skeden, så du kan svømme med den. Det kræver lidt øvelse. Læs vejledningen sammen med en voksen først.
- Vask hænder før og efter.
- Vælg den laveste sugeevne, der er nok til dig. Det er som regel den mindste tampon.
- Skift tampon efter 4 til 6 timer, og lad den aldrig sidde i mere end 8. Brug bind om natten.
- Tøm koppen, som der står i vejledningen, og allersenest efter 12 timer.

## Hvornår skal du tale med nogen?
Sig det til en voksen, du stoler på, og gå til lægen, hvis et bind bliver gennemblødt på en time eller to.
Meget sjældent kan en tampon eller kop gøre nogen alvorligt syg. Hvis du bruger en og får høj feber, kaster op, bliver forvirret eller får udslæt, der ligner solskoldning, så tag den ud, og få hjælp med det samme.
`,
  },
  pms: {
    title: "PMS og store følelser",
    body: `
I dagene før en menstruation føler du dig måske ikke helt som dig selv. Små ting kan virke kæmpestore. Det ene øjeblik vil du have et kram, og det næste vil du være i fred.
Det kaldes PMS, som står for præmenstruelt syndrom. Det skyldes hormonerne, de små budbringere, der fortæller kroppen, hvad den skal gøre. Det er ikke din skyld, og det bliver som regel bedre, når menstruationen er i gang.

## Det kan du mærke
- Humøret skifter hurtigt
- Du bliver urolig, ked af det eller irriteret
- Du er mere træt, end du plejer
- Maven er oppustet, eller brysterne er ømme
- Du får hovedpine eller bumser
Måske mærker du noget af det, måske ingenting. Det kan være forskelligt fra gang til gang.

## Vær god ved dig selv
- Gå i seng i god tid.
- Spis på faste tidspunkter.
- Bevæg dig på en måde, du kan lide.
- Hold en pause med musik, en bog eller et kæledyr.
- Sig til nogen: "Jeg har en lidt svær dag."
Hvis du noterer dit humør, kan du måske se et mønster med tiden. Det kan blive lettere, når du ved, hvorfor du har det sådan.

## Hvornår skal du tale med nogen?
Sig det til en voksen, du stoler på, og gå til lægen, hvis følelserne går ud over skole, venner eller søvn. Der er god hjælp at få.
Hvis du tænker på at skade dig selv, så sig det til en voksen nu. Du er vigtig, og du skal ikke bære det alene.
`,
  },
  normal: {
    title: "Hvad er normalt?",
    body: `
Rigtig meget! Din menstruation behøver ikke at ligne din venindes, din søsters eller den, du selv havde sidst.

## Ujævnt er normalt
En cyklus er dagene, fra én menstruation starter, til den næste starter. Hos de fleste teenagere varer den cirka 21 til 45 dage. De første to eller tre år kan det svinge meget. Én cyklus kan være kort og den næste lang.
Derfor kan Bloom kun gætte. Kommer din menstruation uden for prikkerne, har du ikke gjort noget forkert. Din krop er stadig ved at finde sin rytme.

## Det her er også normalt
- At bløde i alt fra 2 til 7 dage
- Blod, der er klart rødt, mørkerødt eller brunt
- Mere blod nogle dage og mindre andre
- Hvidt udflåd mellem menstruationerne
- Kramper i to eller tre dage
- At bløde igennem en gang imellem. Det sker for næsten alle.

## Hvornår skal du tale med nogen?
Sig det til en voksen, du stoler på, og gå til lægen, hvis:
- der går mere end 90 dage mellem to menstruationer
- du bløder i mere end 7 dage
- et bind bliver gennemblødt på en time eller to
- du har så ondt, at du må blive hjemme fra skole
- du er 15 år og ikke har fået menstruation endnu
Få hjælp med det samme, hvis du bløder meget og føler, at du skal besvime.
Du behøver ikke en grund fra listen for at spørge. At du undrer dig over noget, er grund nok.
`,
  },
};
