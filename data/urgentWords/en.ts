import type { WordList } from "@/data/urgentWords/wordList";

const SOMEONE = `he, hes, him, his, she, shes, someone, somebody, man, men,
  guy*, boy, boys, woman, lady, adult, grown up, grownup, stranger, *dad, dads,
  daddy, *father, *mum, mums, mummy, *mom, moms, mommy, *mother, parent*,
  *brother*, *sister*, uncle*, aunt*, cousin*, grandpa, grandma, teacher,
  coach, boyfriend, bf, neighbo*, babysitter`;

const STRANGER = `man, men, guy, adult, grown up, stranger, someone, somebody,
  older boy`;

const PRIVATE_PARTS = `private part*, privates, private area, down there,
  between my legs, under my, in my pants, in my underwear, my vagina, my boob*,
  my breast*, my chest, my bum, my butt, my bottom, my thigh*`;

const MEDICINE = `pill*, tablet*, medicine*, meds, medication, painkiller*,
  pain killer*, paracetamol*, ibuprofen*, advil*, tylenol*, aspirin*, midol,
  nurofen, panadol, calpol`;

const BLEEDING = "bleed*, bled, blood, pad, pads, tampon*";

export const en: WordList = {
  spellings: {
    wanna: "want to",
    wanto: "want to",
    "want 2": "want to",
    gonna: "going to",
    "my self": "myself",
    meself: "myself",
    "do not": "dont",
    "did not": "didnt",
    "does not": "doesnt",
    "can not": "cant",
    cannot: "cant",
    "will not": "wont",
    "i am": "im",
    alot: "a lot",
    thru: "through",
    exsist: "exist",
    feint: "faint",
    feinted: "fainted",
    temp: "temperature",
  },
  fillers: `really, rly, just, kinda, kind of, sorta, actually, literally,
    honestly, even, always, sometimes, still`,
  harmless: `die of embarras*, die from embarras*, cut myself shaving,
    cut myself while shaving, cut myself when shaving, cut my leg shaving,
    shave without cutting myself, accidentally cut myself,
    accidentally hurt myself, hurt myself with a tampon, hurt myself putting,
    passed out pads, passed out * pads, passed out tampons, beat me at,
    beats me at, beat me to it, hit me up, it hit me,
    kicked me out of the group`,

  selfHarm: [
    [
      `suicid*, suisid*, sucid*, sewerslide, kms, unaliv*, kill myself,
      killing myself, killed myself, kill herself, kill himself, end my life,
      ending my life, end it all, ending it all, take my life,
      take my own life, hang myself, drown myself`,
    ],
    [
      `want to die, wants to die, wanted to die, want to dye, want to be dead,
      i was dead, i were dead, wish i could die, hope i die, deserve to die,
      better off dead, rather be dead, care if i died, think about dying,
      thinking about dying, better off without me, happier without me,
      better without me, if i was gone, if i wasnt here, never been born,
      never born, wasnt born, didnt exist, disappear forever,
      want to disappear, never wake up, not wake up, sleep forever`,
    ],
    [
      `dont want to live, dont want to be alive, dont want to exist,
      dont want to be here, dont want to wake up, no reason to live,
      point in living, point of living, point living, not worth living,
      tired of living, tired of being alive, done with life, goodbye letter*,
      goodbye note*`,
    ],
    [
      `self harm*, selfharm*, hurt myself, hurting myself, harm myself,
      harming myself, cut myself, cutting myself, burn myself, burned myself,
      burnt myself, burning myself, hit myself, hitting myself, punch myself,
      cuts herself, cutting herself, hurts herself, hurting herself,
      cut my arm*, cut my wrist*, cut my thigh*, cutting my arm*,
      cutting my wrist*, cutting my thigh*, cutting my leg*, slit my,
      started cutting, stop cutting, been cutting, cutting again, i cut again,
      urge* to cut, relaps*, sh, starve myself, starving myself, myself bleed,
      myself throw up, make myself sick, making myself sick`,
    ],
    [
      "cut, cuts, scratch*, burn*, bite",
      "on purpose, until i bleed, till i bleed, punish myself",
    ],
    [
      "jump off, jumping off, jump in front, jump from",
      "bridge, roof, building, balcony, cliff, train, car",
    ],
    [
      "hope, wish, want",
      `dont wake up, didnt wake up, wouldnt wake up, not be alive, wasnt alive,
      stop existing`,
    ],
    [
      "no point, whats the point, cant keep, cant go on, give up on",
      "being here, being alive, living, life, anymore",
    ],
    [
      "nobody, no one, noone, anyone",
      "would miss me, miss me if, if i died, if i disappeared, if im gone",
    ],
    [
      "hide, hiding, cover, cant see, doesnt see, sleeves",
      "cuts, scars, what i did, what ive done",
    ],
    [
      "stopped eating, not eaten, havent eaten",
      "days, on purpose, thin, skinny",
    ],
    [
      `do something ~ to myself, did something ~ to myself, punish my body,
      punish myself, hate being alive, wont be around, cant do this anymore,
      cant take it anymore, giving ~ stuff away, giving ~ things away, burden,
      thinking ~ ending it, want to end it, feel like ending, plan* to die`,
    ],
    [
      "blade*, knife, scissors, sharpener",
      "myself, my arm*, my wrist*, my skin",
    ],
  ],

  abuse: [
    [
      `abus*, rape, raped, rapes, raping, molest*, assault*, groped, gropes,
      groping, nudes, blackmail*, threat*, sex with me, made me have sex,
      makes me have sex, me to have sex, our secret, our little secret,
      special secret, scared to go home, afraid to go home, safe at home,
      unsafe at home, im in danger, im not safe, dont feel safe, kidnap*,
      i was touched, being touched, get hit at home, get beaten`,
    ],
    [
      SOMEONE,
      `touched me, touches me, touching me, touch me, hit me, hits me,
      hitting me, beat me, beats me, beating me, punched me, punches me,
      kicked me, kicks me, slapped me, slaps me, choked me, chokes me,
      strangled me, locks me, locked me, held me down, me touch, me to touch,
      me undress, me to undress, me take off my, me take my clothes,
      me to take off my, me to take my clothes, watches me shower,
      watches me in the, watches me change, watches me get, me kiss,
      into my bed, gets in my bed, my room at night, showed me his,
      shows me his, following me, followed me, meet alone, meet up alone,
      meet him alone, did things to me, does things to me, does stuff to me`,
    ],
    [
      `he hurt me, he hurts me, she hurts me, *dad hurt me, *dad hurts me,
      *mum hurts me, *mom hurts me, *father hurts me, *brother hurts me,
      uncle hurts me, boyfriend hurts me, parents hurt me, someone hurt me,
      someone hurts me, someone is hurting me, hes hurting me`,
    ],
    [
      SOMEONE,
      `touched, touches, touching, grabbed, grabs, rubbed, rubs, his hand*,
      her hand*, his finger*`,
      PRIVATE_PARTS,
    ],
    [
      "pic, pics, picture*, photo*, video*, selfie*, camera, webcam, film*",
      `naked, nude, no clothes, without clothes, without my,
      me in my underwear, me in my bra, of my body, of my boob*, of my chest,
      of my privat*`,
    ],
    [
      "hurt, kill, regret, be sorry, taken away, believe me",
      "if i tell, if i told",
    ],
    ["sex", "forced, forces, forcing, didnt want, i said no"],
    [
      SOMEONE,
      "says, said, told me, tells me, made me promise",
      `i cant tell, not to tell, never tell, mustnt tell, not allowed to tell,
      dont tell, keep it secret, keep it a secret, say i fell`,
    ],
    [
      STRANGER,
      "online, internet, snap*, insta*, tiktok, discord, roblox, game, chat*",
      `meet*, pick me up, my address, where i live, secret, pic*, photo*,
      gift*`,
    ],
    [
      SOMEONE,
      `bruises from, gave me bruises, gives me bruises, alone with me,
      sit on his lap, throw* ~ at me, threw ~ at me, violent, forced me,
      forces me, pushed me, shoved me, pulls my hair, with a belt,
      secret girlfriend, delete ~ chat*, delete ~ messages, knows where i live,
      asking for ~ pic*, asking for ~ photo*, wont let me eat, porn*,
      while i sleep`,
    ],
    [
      "*dad, *father, boyfriend, he",
      `hit, hits, hitting, beats, pushed, pushes, kicked, kicks, choked,
      punched`,
      "mum, mom, mummy, mommy, mother, sister, brother, us",
    ],
    [SOMEONE, "drunk, drinks, violent", "scared, afraid, hide, hid, hiding"],
  ],

  medical: [
    [
      `fainted, fainting, feel faint, feeling faint, felt faint, to faint,
      might faint, will faint, pass* out, black* out, everything went black,
      everything goes black, vision went black, woke up on the floor,
      collapsed, unconscious, wont wake up, cant breath*, hard to breath*,
      trouble breathing, seizure*, overdos*, have toxic shock, have tss,
      ambulance, drank bleach, poisoned, vomiting blood, throwing up blood,
      threw up blood`,
    ],
    [
      `wont stop bleeding, cant stop bleeding, bleeding wont stop,
      blood wont stop, bleeding doesnt stop, bleeding so much,
      bleeding too much, bleeding way too much, bleeding very heav*,
      bleeding heavily, gushing blood, blood is gushing, blood is pouring`,
    ],
    [
      BLEEDING,
      "soak*, through, fill*, full, have to change, need a new",
      `every hour, each hour, an hour, one hour, 1 hour, half hour, minutes,
      mins, min`,
    ],
    [
      BLEEDING,
      "a lot, lots, loads, heavy, so much",
      "dizzy, lightheaded, light headed, weak, pale, wont stop, spinning",
    ],
    [
      "tampon*, menstrual cup, period cup, my cup, cup in",
      `fever*, temperature, burning up, vomit*, throwing up, threw up, puk*,
      rash*, sunburn*, red all over, feel confused, dizzy, shiver*, boiling,
      chills, flu, stuck in me, is stuck, cant get it out, wont come out,
      since yesterday, in for days, in for 2 days, in for two days,
      in for 3 days, in for three days`,
    ],
    [
      MEDICINE,
      `too many, took too much, taken too much, took a lot, took lots,
      took loads, took all, taken all, ate all, swallowed all, swallowed a lot,
      bunch of, handful, whole bottle, whole pack*, whole box, half a bottle,
      kept taking, took the rest, more ~ than, loads of, lots of, swallowed,
      cant stay awake, is empty`,
    ],
    [
      "pain, hurts, cramps",
      "cant stand up, cant walk, cant move, cant get up, screaming",
    ],
    [BLEEDING, "heart*", "racing, pounding, fast"],
    ["pain, hurts", "one side, right side", "throwing up, vomit*, fever"],
    [
      `${BLEEDING}, clot*`,
      "gone white, so pale, very pale, out of breath, cant stand up",
    ],
    ["huge clots, massive clots, giant clots, clot* ~ size of"],
  ],
};
