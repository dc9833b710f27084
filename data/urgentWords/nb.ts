import type { WordList } from "@/data/urgentWords/wordList";

const SOMEONE = `han, ham, hans, hun, noen, mann, mannen, fyr, gutt*, dame,
  voksen, fremmed, *pappa*, *far, *faren, *mamma*, mor, moren, mora, stemor*,
  foreldre*, *bror*, *søster*, onkel*, tante*, fetter*, lærer*, trener*,
  kjæreste*, nabo*, barnevakt*`;

const STRANGER = "mann, mannen, fyr, voksen, fremmed, noen, eldre gutt";

const PRIVATE_PARTS = `tissen, underlivet, skrittet, der nede, mellom beina,
  mellom bena, pupp*, bryst*, rumpa, rumpen, låret, lårene, under klærne,
  under genseren, i trusa, i buksa, private steder`;

const MEDICINE = `*pille*, *tablett*, medisin*, smertestillende, paracet*,
  ibux*, ibuprofen, pinex`;

const BLEEDING = `blø, blør, blødd*, blødning*, blod*, *klump*, *bind, bindet,
  tampong*`;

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
  harmless: `dø av flauhet, dø av skam, kutt* meg * jeg barber*,
    kutt* meg litt * jeg barber*, jeg slo meg, jeg tar på meg, jeg tok på meg,
    jeg ta på meg, ta på meg bind, ta på meg et, ta på meg en`,

  selfHarm: [
    [
      `sel*mord*, sjølvmord*, ta livet mitt, tar livet mitt, ta livet av meg,
      ta livet sitt, ta mitt eget liv, drepe meg, dreper meg selv, drepe seg,
      henge meg, avslutte livet, slutt på alt, slutt på livet`,
    ],
    [
      `vil dø, vil jeg dø, lyst til * dø, ønsker * dø, fortjener * dø,
      tenker på å dø, prøv* å dø, borte for alltid, jeg var død, vil være død,
      håper jeg dør, bedre uten meg, hvis jeg var borte, om jeg var borte,
      hvis jeg døde, om jeg døde, aldri var født, aldri ble født,
      aldri blitt født, ikke fantes, vil forsvinne, forsvinne for alltid,
      aldri våkne, ikke våkne igjen`,
    ],
    [
      `vil ikke leve, ikke vil leve, ikke lyst til * leve, orker ikke leve,
      orker ikke å leve, orker ikke livet, vil ikke være her, vits i å leve,
      vits å leve, vitsen med å leve, grunn til å leve, lei av å leve,
      lei av livet, avskjedsbrev*, farvelbrev*`,
    ],
    [
      `selvskad*, selv skad*, sjølvskad*, skade meg selv, skader meg,
      skadet meg selv, skada meg selv, skader seg, kutte meg, kutter meg,
      kuttet meg, kutta meg, kutter seg, skjærer meg, skjære meg, risper meg,
      kutting, meg selv vondt, sår på meg selv, brenner meg selv,
      slår meg selv, sulter meg, sulte meg`,
    ],
    [
      "sår, klor*, skar, skjær*, brent*, brenner, kaster opp, spyr",
      "med vilje, til jeg blør, straffe meg",
    ],
    [
      "hoppe fra, hoppe foran, hoppe utfor",
      "bro, broa, bru*, taket, tog*, balkong*",
    ],
    [
      "håper, ønske*, vil",
      "ikke våkne*, ikke jeg våkner, aldri våkne*, slippe å leve",
    ],
    [
      "ingen vits, ikke noe vits, ingen mening, orker ikke",
      "leve, livet, er her, være her, være til",
    ],
    ["ingen, noen", "savne meg, savnet meg, savna meg, jeg forsvant"],
    [
      "gjem*, skjul*, ikke ser, ingen ser, lange ermer",
      "kutt*, sår, sårene, arrene, hva jeg har gjort",
    ],
    ["sluttet å spise, slutta å spise, ikke spist", "dager, med vilje, tynn*"],
    [
      `gjør* ~ mot meg selv, gjør* noe ~ med meg selv, straffe* kroppen,
      straffe* meg selv, lyst til * skade meg, vil skade meg, lyst til * kutte,
      ikke lyst til * finnes, vil ikke finnes, vil ikke eksistere,
      orker ikke mer, gir bort tingene, en byrde, tilbakefall`,
    ],
    ["*blad, *bladet, kniv*, saks*", "meg selv, armen*, håndledd*, huden"],
  ],

  abuse: [
    [
      `overgrep*, voldt*, misbruk*, mishandl*, tafs*, nakenbilde*, truer,
      truet, trua meg, sex med meg, vår hem*het, hem*heten vår, juling,
      får bank, vår lille hem*het, redd for å gå hjem, redd for å dra hjem,
      tør ikke gå hjem, tør ikke dra hjem, ikke trygg hjemme, utrygg hjemme,
      vold hjemme, ikke trygg hos, meg ikke trygg, har ikke mat, får ikke mat,
      lås* meg inne, jeg er i fare, blir slått, ble slått, blitt slått`,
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
      `tar på, tok på, tatt på, tar meg, tok meg, rørte, klådde, hånda, hånden`,
      PRIVATE_PARTS,
    ],
    [
      "bilde*, video*, film*, kamera*, snap",
      `naken, nakne, uten klær, i undertøy*, av kroppen min, av puppene,
      av tissen`,
    ],
    [
      `noe fælt, hva han gjorde, skade, verst for, angre, barnevernet,
      tro meg`,
      "hvis jeg sier, hvis jeg forteller",
    ],
    ["sex", "tvang, tvinger, tvunget, ikke ville, ville ikke, sa nei"],
    [
      SOMEONE,
      "sier, sa, lovet, love",
      `ikke må fortelle, ikke må si, ikke skal fortelle, ikke skal si,
      ikke får fortelle, ikke får si, ikke måtte, ikke si det, ingen kan vite,
      ingen må vite, ikke å si`,
    ],
    [
      STRANGER,
      "nett, nettet, online, snap*, insta*, tiktok, discord, roblox, spill*",
      "møte*, treffe*, hente meg, adresse*, hvor jeg bor, hemmelig*, bilde*",
    ],
    [
      SOMEONE,
      `blåmerker etter, alene med meg, på fanget hans, kaster ting,
      er voldelig, tvang meg, klapp* til meg, lugger, redd for han,
      knuser ting, drepe mamma, drepe oss, tvinger meg, presser meg, dytt* meg,
      spark* meg, lugg* meg, fik* til meg, hemmelig* kjæreste*, slette chat*,
      slette meldingene, vet hvor jeg bor, maser om bilde*, inn ~ om natt*,
      redd ham, redd han, redd for ham, nekter meg mat, porno*`,
    ],
    [
      "*pappa*, *far, *faren, kjæreste*, typen, han",
      "slår, slo, slått, dytt*, spark*, banker, kveler",
      "mamma, mor, moren, *søster*, *bror*, oss",
    ],
    [SOMEONE, "er full, drikker, voldelig", "*redd, gjemmer"],
  ],

  medical: [
    [
      `besvim*, svimte av, falt om, datt om, kollaps*, sliter med * puste,
      svime av, svimer av, bevisstløs, svartner, svartnet, alt ble svart,
      våkn* på gulvet, våkn* jeg på gulvet, får ikke puste, ikke å puste,
      kan ikke puste, vanskelig å puste, har tampongsyke, ambulanse, forgiftet,
      kaster opp blod`,
    ],
    [
      `slutter ikke å blø, stopper ikke å blø, blødningen stopper ikke,
      blodet stopper ikke, blør så mye, blør altfor mye, blør alt for mye,
      blør veldig mye, blør kjempemye, blør sykt mye, fossblø*, fosser`,
    ],
    [
      BLEEDING,
      "gjennom*, igjennom, fullt, fyller, må bytte",
      "hver time, i timen, en time, 1 time, halvtime, minutt*",
    ],
    [BLEEDING, "*mye, masse, kraftig", "*svimmel, svak, stopper ikke"],
    [
      "tampong*, ob, menskopp*, koppen",
      `feber*, kaster opp, kastet opp, kasta opp, kaster jeg opp, to døgn,
      spyr, utslett, *svimmel, skjelver, solbrent, forvirret, ør, glovarm,
      kokvarm, influensa, sitter fast, får den ikke ut, siden i går,
      i to dager, i 2 dager, i flere dager`,
    ],
    [
      MEDICINE,
      `for mange, altfor mange, tatt for mye, tok for mye, tatt mange,
      tok mange, tatt masse, tok masse, tatt alle, tok alle, svelget mange,
      svelget masse, svelget alle, håndfull, hele pakk*, hel pakke, hele esk*,
      hel eske, hele glasset, hele boksen, helt brett, tok resten, flere ~ enn,
      mer ~ enn, svelget, svelga, svelgte, tatt resten, er tom`,
    ],
    [
      "*vondt, *smerte*",
      `klarer ikke stå, klarer ikke å stå, ikke klarer å stå, kan ikke stå,
      ikke kan stå, skriker`,
    ],
    [BLEEDING, "hjertet", "dunker, hamrer, banker, fort"],
    ["*vondt, *smerte*", "ene siden, høyre side", "kaster opp, spyr, feber"],
    [BLEEDING, "helt hvit, *blek, tungpust*, andpusten"],
    [
      `*bind på 2 timer, *bind på 3 timer, *bind på to timer,
      *bind på tre timer`,
    ],
    ["digre *klumper, kjempestore *klumper, enorme *klumper"],
  ],
};
