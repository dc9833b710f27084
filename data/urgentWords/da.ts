import type { WordList } from "@/data/urgentWords/wordList";

const SOMEONE = `han, ham, hans, hun, nogen, mand, manden, fyr, dreng*, dame,
  voksen, fremmed, *far, fars, mor, mors, stedmor, papmor, forældre*, *bror*,
  *søster*, onkel*, tante*, fætter*, lærer*, træner*, kæreste*, nabo*,
  babysitter*, pædagog*`;

const STRANGER = "mand, manden, fyr, voksen, fremmed, nogen, ældre dreng";

const PRIVATE_PARTS = `tissekone*, underliv*, skridtet, dernede, der nede,
  mellem benene, bryst*, numse*, røv*, lår*, under tøjet, under trøjen,
  under blusen, i trusserne, i bukserne, i mine bukser, private steder`;

const MEDICINE = `*pille*, *tablet*, medicin*, smertestillende, panodil*,
  pamol, ipren*, pinex, treo`;

const BLEEDING =
  "bløde, bløder, blødte, blødning*, blod*, *klump*, *bind, bindet, tampon*";

export const da: WordList = {
  spellings: {
    ik: "ikke",
    migselv: "mig selv",
  },
  fillers:
    "bare, egentlig, virkelig, ligesom, faktisk, tit, altid, gerne, altså",
  harmless: `dø af skam, dø af grin, dø af flovhed, skar mig da jeg barberede,
    skærer mig når jeg barberer, jeg slog mig`,

  selfHarm: [
    [
      `sel*mord*, tage mit eget liv, tage mit liv, tage livet af mig,
      tage sit eget liv, slå mig selv ihjel, slår mig selv ihjel,
      slå mig ihjel, dræbe mig, hænge mig, ende på det hele, ende mit liv`,
    ],
    [
      `vil dø, vil jeg dø, lyst til at dø, ønsker at dø, fortjener at dø,
      tænker på at dø, prøve* at dø, væk for altid, jeg var død, vil være død,
      håber jeg dør, bedre uden mig, hvis jeg var væk, hvis jeg døde,
      aldrig var født, aldrig var blevet født, ikke fandtes, vil forsvinde,
      forsvinde for altid, aldrig vågne, ikke vågne igen`,
    ],
    [
      `vil ikke leve, ikke vil leve, ikke lyst til at leve, gider ikke leve,
      gider ikke at leve, orker ikke at leve, vil ikke være her,
      ikke lyst til at være her, grund til at leve, ikke ~ være i live,
      grund til at være i live, ikke være i ~ verden, træt af at leve,
      træt af livet, afskedsbrev*, farvelbrev*`,
    ],
    [
      `selvskad*, skade mig selv, skader mig selv, skadet mig selv,
      skade på mig selv, ondt på mig selv, skader sig selv, skær* i mig,
      skåret i mig, skar i mig, skærer mig, skære mig, skåret mig,
      skærer i sig, cutter, cuttet, at cutte, sår på mig selv, sulter mig,
      sulte mig`,
    ],
    [
      "sår, krads*, skar, brænd*, kaster op, brækker mig",
      "med vilje, til jeg bløder, straffe mig",
    ],
    ["hoppe ud, springe ud", "bro, broen, taget, tog*, altan*, vindue*"],
    [
      "håber, ønske*, vil",
      "ikke vågne*, ikke jeg vågner, aldrig vågne*, slippe for at leve",
    ],
    [
      "ingen mening, ikke mening, ingen grund, orker ikke",
      "leve, livet, er her, være her, være til",
    ],
    ["ingen, nogen", "savne mig, jeg forsvandt"],
    [
      "gemme*, skjul*, ikke ser, ingen ser, lange ærmer",
      "snit*, sår, sårene, arrene, mine ar, hvad jeg har gjort",
    ],
    ["stoppet med at spise, ikke spist", "dage, med vilje, tynd*"],
    [
      `gør* noget ~ ved mig selv, gør* ~ mod mig selv, straffe* min krop,
      straffe* mig selv, mig selv til at bløde, ikke lyst til * findes,
      vil ikke findes, vil ikke eksistere, orker ikke mere, kan ikke mere,
      giver mine ting væk, en byrde, tilbagefald`,
    ],
    ["*blad, *bladet, kniv*, saks*", "mig selv, armen*, håndled*, huden"],
  ],

  abuse: [
    [
      `overgreb*, voldt*, misbrug*, mishandl*, krænk*, befam*, nøgenbillede*,
      truer, truede, afpres*, sex med mig, vores hem*hed, tæsk, tæv,
      vores lille hem*hed, bange for at gå hjem, bange for at tage hjem,
      bange for at komme hjem, tør ikke gå hjem, tør ikke tage hjem,
      ikke tryg *hjemme, utryg *hjemme, vold *hjemme, ikke tryg hos,
      mig ikke tryg, har ingen mad, får ikke mad, lås* mig inde, jeg er i fare,
      bliver slået, blev slået, blevet slået`,
    ],
    [
      SOMEONE,
      `rør* ved mig, rører mig, rørte mig, piller ved mig, pillede ved mig,
      tager på mig, tog på mig, rager på, ragede på, slår mig, slog mig,
      slået mig, sparker mig, sparkede mig, tæver mig, banker mig, kvælertag,
      låser mig, låste mig, holdt mig fast, holder mig fast, røre ved ham,
      mig til at røre, mig til at tage tøjet af, mig om at tage tøjet af,
      kigger på mig i bad*, op i min seng, mit værelse om natten,
      sin tissemand, hans tissemand, følger efter mig, mødes alene,
      møde mig alene, gør ting ved mig, gjorde ting ved mig`,
    ],
    [
      SOMEONE,
      "rører, rørte, rørt, tager mig, tog mig, hånden, sin hånd",
      PRIVATE_PARTS,
    ],
    [
      "billede*, video*, film*, kamera*, snap",
      `nøgen, nøgne, uden tøj, i undertøj, af min krop, af mine bryster,
      af min tissekone`,
    ],
    [
      `gøre mig ondt, gøre mig noget, noget slemt, hvad han gjorde, skade,
      ud over, fortryde, tro på mig`,
      "hvis jeg siger, hvis jeg fortæller",
    ],
    ["sex", "tvang, tvinger, tvunget, ikke ville, ville ikke, sagde nej"],
    [
      SOMEONE,
      "siger, sagde, lovet, love",
      `ikke må fortælle, ikke må sige, ikke skal fortælle, ikke skal sige,
      ikke måtte, ikke at sige, ingen må vide, ikke at fortælle`,
    ],
    [
      STRANGER,
      "nettet, online, snap*, insta*, tiktok, discord, roblox, spil*",
      "møde*, hente mig, adresse*, hvor jeg bor, hemmelig*, billede*",
    ],
    [
      SOMEONE,
      `blå mærker efter, alene med mig, på hans skød, kaster ~ ting,
      er voldelig, tvang mig, smadrer ting, slå ~ ihjel, tvinger mig,
      presser mig, skubbe* mig, røre mig, lussing*, mig i håret,
      hemmelig* kæreste*, slette chat*, slette beskederne, ved hvor jeg bor,
      bede* om billede*, ind ~ om natten, bange for ham, nægter mig mad,
      porno*`,
    ],
    [
      "*far, kæreste*, han",
      "slår, slog, slået, skubbe*, spark*, banker, tæver",
      "mor, *søster*, *bror*, os",
    ],
    [SOMEONE, "er fuld, drikker, voldelig", "bange, gemmer"],
  ],

  medical: [
    [
      `besvim*, bevidstløs, sortne*, hele blev sort, alt blev sort,
      vågnede på gulvet, kollaps*, faldt om, faldet om, ikke trække vejret,
      ikke få vejret, svært ved at trække vejret, har tamponsyge, ambulance,
      forgiftet, kaster blod op`,
    ],
    [
      `stopper ikke med at bløde, ikke stoppe med at bløde,
      holder ikke op med at bløde, blødningen stopper ikke, bløder så meget,
      bløder alt for meget, bløder helt vildt, bløder vildt meget,
      bløder voldsomt, styrtblød*, fosser, vælter ud`,
    ],
    [
      BLEEDING,
      "gennem*, igennem, fyldt, fylder, må skifte, nødt til at skifte",
      "hver time, i timen, en time, 1 time, halv time, halve time, minut*",
    ],
    [BLEEDING, "meget, masser, kraftig*", "svimmel, svag, stopper ikke"],
    [
      "tampon*, ob, menstruationskop*, koppen",
      `feber*, kaster op, kastet op, kastede op, kaster jeg op, to døgn,
      brækker mig, udslæt, udslet, svimmel, kulderystelser, solskold*,
      forvirret, brandvarm, influenza, sidder fast, ikke få den ud,
      siden i går, i to dage, i 2 dage, i flere dage`,
    ],
    [
      MEDICINE,
      `for mange, taget for meget, tog for meget, taget mange, tog mange,
      en masse, taget alle, tog alle, slugt mange, slugt alle, spist alle,
      håndfuld, hele pakken, hel pakke, hele æsken, hele glasset, helt glas,
      ved med at tage, tog resten, flere ~ end, slugt*, taget resten, tom`,
    ],
    [
      "ondt, *smerte*",
      `kan ikke stå, ikke kan stå, kan ikke rejse mig, ikke kan rejse mig,
      skriger`,
    ],
    [BLEEDING, "hjerte*", "hamrer, banker, hurtigt"],
    ["ondt, *smerte*", "ene side, højre side", "kaster op, brækker mig, feber"],
    [BLEEDING, "helt hvid, *bleg, forpustet"],
    [
      `*bind på 2 timer, *bind på 3 timer, *bind på to timer,
      *bind på tre timer`,
    ],
    ["kæmpe *klumper, kæmpestore *klumper, enorme *klumper"],
  ],
};
