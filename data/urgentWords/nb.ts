import type { WordList } from "@/data/urgentWords/wordList";

const SOMEONE = `han, ham, hans, hun, noen, mann*, fyr, gutt*, dame, voksen,
  fremmed, *pappa*, *far, *faren, *mamma*, mor, moren, mora, stemor*,
  foreldre*, *bror*, *søster*, onkel*, tante*, fetter*, lærer*, trener*,
  kjæreste*, nabo*, barnevakt*`;

const PRIVATE_PARTS = `tissen, underlivet, skrittet, der nede, mellom beina,
  mellom bena, pupp*, bryst*, rumpa, rumpen, låret, lårene, under klærne,
  under genseren, i trusa, i buksa, private steder`;

const MEDICINE = `*pille*, *tablett*, medisin*, smertestillende, paracet*,
  ibux, ibuprofen, pinex`;

const BLEEDING = "blø, blør, blødd*, blødning*, blod*, bind*, tampong*";

export const nb: WordList = {
  spellings: {
    ikkje: "ikke",
    ikk: "ikke",
    eg: "jeg",
    æ: "jeg",
    mæ: "meg",
    mei: "meg",
    sjøl: "selv",
    sjølv: "selv",
    megselv: "meg selv",
    døy: "dø",
    "lyst å": "lyst til å",
  },
  fillers: "bare, egentlig, virkelig, liksom, faktisk, ofte, alltid, helst",
  harmless: `dø av flauhet, dø av skam, kuttet meg da jeg barberte,
    kutta meg da jeg barberte, kutter meg når jeg barberer, jeg slo meg,
    jeg tar på meg, jeg tok på meg, jeg ta på meg, ta på meg bind,
    ta på meg et, ta på meg en`,

  selfHarm: [
    [
      `selvmord*, sjølvmord*, ta livet mitt, tar livet mitt, ta livet av meg,
      ta livet sitt, ta mitt eget liv, drepe meg, dreper meg selv, drepe seg,
      henge meg, avslutte livet, slutt på alt, slutt på livet`,
    ],
    [
      `vil dø, vil jeg dø, lyst til * dø, ønsker * dø, fortjener * dø,
      tenker på å dø, jeg var død, vil være død, håper jeg dør,
      bedre uten meg, hvis jeg var borte, om jeg var borte, hvis jeg døde,
      om jeg døde, aldri var født, aldri ble født, aldri blitt født,
      ikke fantes, vil forsvinne, forsvinne for alltid, aldri våkne,
      ikke våkne igjen`,
    ],
    [
      `vil ikke leve, ikke vil leve, ikke lyst til * leve, orker ikke leve,
      orker ikke å leve, orker ikke livet, vil ikke være her, vits i å leve,
      vits å leve, vitsen med å leve, grunn til å leve, lei av å leve,
      lei av livet, avskjedsbrev`,
    ],
    [
      `selvskad*, selv skad*, sjølvskad*, skade meg selv, skader meg,
      skadet meg selv, skada meg selv, skader seg, kutte meg, kutter meg,
      kuttet meg, kutta meg, kutter seg, skjærer meg, skjære meg, risper meg,
      brenner meg selv, slår meg selv, sulter meg, sulte meg`,
    ],
    [
      "klor*, skar, skjær*, brent*, brenner, kaster opp, spyr",
      "med vilje, til jeg blør, straffe meg",
    ],
    [
      "hoppe fra, hoppe foran, hoppe utfor",
      "bro, broa, bru*, taket, tog*, balkong*",
    ],
  ],

  abuse: [
    [
      `overgrep*, voldt*, misbruk*, mishandl*, tafs*, nakenbilde*, truer, truet,
      trua meg, sex med meg, vår hemmelighet, hemmeligheten vår,
      vår lille hemmelighet, redd for å gå hjem, redd for å dra hjem,
      tør ikke gå hjem, tør ikke dra hjem, ikke trygg hjemme, utrygg hjemme,
      vold hjemme, jeg er i fare, blir slått, ble slått, blitt slått`,
    ],
    [
      SOMEONE,
      `tar på meg, tok på meg, tatt på meg, ta på meg, rører meg, rørte meg,
      slår meg, slo meg, slått meg, slå meg, sparker meg, sparket meg,
      banker meg, kveler meg, kvelertak, låser meg, låste meg, holdt meg fast,
      holder meg fast, ta på ham, ta på han, meg til å ta på, meg kle av,
      til å kle av meg, ser på meg når jeg dusjer, ser på meg i dusjen,
      seg i senga mi, rommet mitt om natt*, viste meg tissen, tissen sin,
      tissen hans, følger etter meg, møtes alene, møte meg alene,
      gjør ting med meg, gjorde ting med meg`,
    ],
    [
      SOMEONE,
      "tar på, tok på, tatt på, tar meg, tok meg, rørte, klådde, hånda, hånden",
      PRIVATE_PARTS,
    ],
    [
      "bilde*, video*, film*, kamera*, snap",
      `naken, nakne, uten klær, i undertøy*, av kroppen min, av puppene,
      av tissen`,
    ],
    ["skade meg, skade mamma", "hvis jeg sier, hvis jeg forteller"],
    ["sex", "tvang, tvinger, tvunget, ikke ville, ville ikke, sa nei"],
  ],

  medical: [
    [
      `besvim*, svimte av, svime av, svimer av, bevisstløs, svartner, svartnet,
      får ikke puste, ikke å puste, kan ikke puste, vanskelig å puste,
      har tampongsyke, ambulanse, forgiftet, kaster opp blod`,
    ],
    [
      `slutter ikke å blø, stopper ikke å blø, blødningen stopper ikke,
      blodet stopper ikke, blør så mye, blør altfor mye, blør alt for mye,
      blør veldig mye, blør kjempemye, blør sykt mye, fossblø*, blodet fosser`,
    ],
    [
      BLEEDING,
      "gjennom*, igjennom, fullt, fyller, må bytte",
      "hver time, i timen, en time, 1 time, halvtime, minutt*",
    ],
    [BLEEDING, "*mye, masse, kraftig", "*svimmel, svak, stopper ikke"],
    [
      "tampong*, menskopp*, koppen",
      `feber*, kaster opp, kastet opp, kasta opp, spyr, utslett, *svimmel,
      sitter fast, får den ikke ut, siden i går, i to dager, i 2 dager,
      i flere dager`,
    ],
    [
      MEDICINE,
      `for mange, altfor mange, tatt for mye, tok for mye, tatt mange, tok mange,
      tatt masse, tok masse, tatt alle, tok alle, svelget mange, svelget masse,
      svelget alle, håndfull, hele pakk*, hel pakke, hele esk*, hel eske,
      hele glasset, hele boksen, helt brett`,
    ],
    [
      "*vondt, *smerte*",
      "klarer ikke stå, klarer ikke å stå, ikke klarer å stå, kan ikke stå, ikke kan stå, skriker",
    ],
  ],
};
