import type { ArticleTexts } from "@/data/articles/article";

export const nb: ArticleTexts = {
  "first-period": {
    title: "Mensen for første gang",
    body: `
Nederst i magen har du livmoren. Når du blir eldre, begynner den å lage en myk hinne på innsiden. Av og til slipper hinnen taket, og da kommer det litt blod ut av skjeden. Det er mensen. Du er ikke skadet, og det er ikke ekkelt.

## Når kommer den?
De fleste får mensen første gang når de er mellom 10 og 16 år, ofte som 12- eller 13-åringer. Noen får den allerede når de er 8. Den kommer gjerne rundt to år etter at kroppen begynte å forandre seg.
Noen måneder før kan du se hvite flekker i trusa. Det kalles utflod og er helt normalt.

## Hvordan er det?
Første gang er det kanskje bare noen røde eller brune flekker. Mensen varer fra 2 til 7 dager. Blodet kommer sakte, så du rekker å gå på do.

## Når det skjer
- Fest et bind i trusa.
- Har du ikke bind? Brettet dopapir holder en liten stund.
- På skolen kan du spørre en lærer eller helsesykepleieren om bind. De har hjulpet mange før deg.
- Fått en flekk? Knyt en genser rundt livet, og skyll flekken i kaldt vann senere.

## Når bør du snakke med noen?
Si det til en voksen du stoler på når den kommer, så får du hjelp til å skaffe det du trenger. Er det vanskelig å si, kan du skrive en lapp: «Jeg tror jeg har fått mensen.»
Er du 15 år og ikke har fått den ennå, kan du be en voksen bli med til legen.
`,
  },
  cramps: {
    title: "Menssmerter",
    body: `
Livmoren er en muskel. Når du har mensen, trekker den seg sammen for å få ut hinnen på innsiden. Det kan kjennes som murring nederst i magen eller i ryggen. Dette kalles menssmerter.
Menssmerter er vanlig og varer som regel i to eller tre dager. Noen har dem hver gang, andre nesten aldri.

## Dette kan hjelpe
- Hold noe varmt mot magen, for eksempel en varmeflaske i et håndkle. Be en voksen fylle den.
- Ta et varmt bad eller en dusj.
- Beveg deg rolig. Gå en tur, tøy eller dans litt.
- Krøll deg sammen og hvil når du trenger det.
Medisin kan også hjelpe, men spør alltid en voksen før du tar noe. Barn skal ikke ta aspirin (acetylsalisylsyre) uten at en lege har sagt det.

## Kan jeg gjøre det jeg pleier?
Ja! Du kan gå på skolen, trene og svømme når du har mensen. Ta det i ditt eget tempo. Får du vondt i timen, kan du bare si at du har vondt i magen, og spørre om å få gå til helsesykepleieren.

## Når bør du snakke med noen?
Du trenger aldri å holde ut smerter alene. Si det til en voksen du stoler på, og gå til legen hvis du må være hjemme fra skolen eller droppe ting du liker. Når du noterer smertene her, er det lettere å vise hvor ofte de kommer.
Få hjelp med en gang hvis du blør mye og føler at du skal besvime.
`,
  },
  products: {
    title: "Bind og andre produkter",
    body: `
Det finnes flere måter å samle opp mensblod på. Den riktige er den som kjennes best for deg, og du kan ombestemme deg når du vil.

## Bind
Mange begynner med bind. Ta av papiret, og trykk den klissete siden fast i trusa. Har bindet vinger, bretter du dem under.
Bytt etter 4 til 6 timer, eller før hvis det kjennes vått. Rull det sammen og kast det i søpla, aldri i do.

## Menstruser
De ser ut som vanlige truser, men suger opp blodet. Du vasker dem og bruker dem igjen.

## Tampong og menskopp
Disse settes inn i skjeden, så du kan svømme med dem. Det tar litt øvelse. Les bruksanvisningen sammen med en voksen først.
- Vask hendene før og etter.
- Velg den laveste sugeevnen som holder for deg. Det er som regel den minste tampongen.
- Bytt tampong etter 4 til 6 timer, og la den aldri sitte i mer enn 8. Bruk bind om natta.
- Tøm menskoppen slik det står i bruksanvisningen, og aller senest etter 12 timer.

## Når bør du snakke med noen?
Si det til en voksen du stoler på, og gå til legen hvis et bind blir gjennomvått på en time eller to.
En svært sjelden gang kan en tampong eller menskopp gjøre noen alvorlig syk. Hvis du bruker en og får høy feber, kaster opp, blir forvirret eller får utslett som ligner solbrenthet, må du ta den ut og få hjelp med en gang.
`,
  },
  pms: {
    title: "PMS og store følelser",
    body: `
I dagene før mensen føler du deg kanskje ikke helt som deg selv. Små ting kan virke kjempestore. I det ene øyeblikket vil du ha en klem, og i det neste vil du være i fred.
Dette kalles PMS, som står for premenstruelt syndrom. Det skyldes hormonene, de små budbringerne som forteller kroppen hva den skal gjøre. Det er ikke din feil, og det blir som regel bedre når mensen er i gang.

## Dette kan du merke
- Humøret svinger fort
- Du blir urolig, trist eller irritert
- Du er mer sliten enn vanlig
- Magen er oppblåst, eller brystene er ømme
- Du får hodepine eller kviser
Kanskje merker du noe av dette, kanskje ingenting. Det kan være forskjellig fra gang til gang.

## Vær snill med deg selv
- Legg deg i god tid.
- Spis til faste tider.
- Beveg deg på en måte du liker.
- Ta en pause med musikk, en bok eller et kjæledyr.
- Si til noen: «Jeg har en litt tung dag.»
Hvis du noterer humøret ditt, ser du kanskje et mønster etter hvert. Det kan bli lettere når du vet hvorfor du har det sånn.

## Når bør du snakke med noen?
Si det til en voksen du stoler på, og gå til legen hvis følelsene går ut over skole, venner eller søvn. Det finnes god hjelp.
Hvis du tenker på å skade deg selv, må du si fra til en voksen nå. Du er viktig, og du skal slippe å bære det alene.
`,
  },
  normal: {
    title: "Hva er normalt?",
    body: `
Veldig mye! Mensen din trenger ikke å være lik den til venninna di eller søsteren din, eller lik den du hadde sist.

## Ujevnt er normalt
En syklus er dagene fra mensen starter, til den starter neste gang. Hos de fleste tenåringer varer den omtrent 21 til 45 dager. De første to eller tre årene kan det variere mye. Én syklus kan være kort og den neste lang.
Derfor kan Bloom bare gjette. Kommer mensen utenfor prikkene, har du ikke gjort noe galt. Kroppen din holder på å finne rytmen sin.

## Dette er også normalt
- Å blø i alt fra 2 til 7 dager
- Blod som er lyserødt, mørkerødt eller brunt
- Mer blod noen dager og mindre andre
- Hvit utflod når du ikke har mensen
- Menssmerter i to eller tre dager
- Å blø gjennom av og til. Det skjer med nesten alle.

## Når bør du snakke med noen?
Si det til en voksen du stoler på, og gå til legen hvis:
- det går mer enn 90 dager mellom hver mensen
- du blør i mer enn 7 dager
- et bind blir gjennomvått på en time eller to
- du har så vondt at du må være hjemme fra skolen
- du er 15 år og ikke har fått mensen ennå
Få hjelp med en gang hvis du blør mye og føler at du skal besvime.
Du trenger ingen grunn fra denne lista for å spørre. At du lurer på noe, er grunn nok.
`,
  },
};
