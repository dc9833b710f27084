import type { ArticleTexts } from "@/data/articles/article";

export const en: ArticleTexts = {
  "first-period": {
    title: "Your first period",
    body: `
Low in your tummy is your womb. As you grow up, it starts making a soft lining. Now and then it lets that lining go, and a little blood comes out through your vagina. That's a period. You are not hurt, and it is not dirty.

## When will it come?
Most people get their first one between 10 and 16, often at 12 or 13. Some get it as early as 8. It tends to arrive about two years after your body begins to change.
Some months before, you may notice milky marks in your underwear. This is called discharge, and it's normal.

## What is it like?
The first one may be just a few red or brown spots. A period lasts from 2 to 7 days. The blood comes slowly, so you have time to get to a toilet.

## When it happens
- Stick a pad in your underwear.
- No pad? Folded toilet paper works for a little while.
- At school, ask a teacher or the school nurse for a pad. They have helped lots of people before you.
- Got a stain? Tie a jumper round your waist, and rinse the stain in cold water later.

## When to talk to someone
Tell a trusted adult when it comes, so that they can help you get what you need. If saying it feels hard, write a note: "I think I got my period."
If you are 15 and haven't had one yet, ask an adult to help you see a doctor.
`,
  },
  cramps: {
    title: "Cramps",
    body: `
Your womb is a muscle. During a period it squeezes to help its lining out. You may feel that as an ache low in your tummy, or in your back. These aches are called cramps.
Cramps are common, and usually last two or three days. Some people get them every time, and some hardly ever do.

## Things that can help
- Hold something warm on your tummy, like a hot water bottle in a towel. Ask a grown-up to fill it.
- Have a warm bath or shower.
- Move gently. Walk, stretch or dance a little.
- Curl up and rest when you need to.
Medicine can help too, but always ask a grown-up before taking any. Children should not take aspirin unless a doctor says so.

## Can I still do things?
Yes! School, sport and swimming are all fine during a period. Go at the speed that feels right. If cramps start in class, you can simply say that your tummy hurts and ask to see the school nurse.

## When to talk to someone
You never have to be brave about pain on your own. Tell a trusted adult and see a doctor if cramps keep you home from school, or stop you doing what you love. Logging them here makes it easier to show how often they come.
Get help at once if you feel faint while you are bleeding a lot.
`,
  },
  products: {
    title: "Pads and other products",
    body: `
There are several ways to catch period blood. The right one is the one that feels good to you, and you can change your mind whenever you like.

## Pads
Many people begin with pads. Peel off the paper and press the sticky side into your underwear. If it has wings, fold them underneath.
Change it every 4 to 6 hours, or sooner if it feels wet. Roll it up and put it in the bin. Never flush it.

## Period underwear
It looks like ordinary underwear, but soaks up blood. You wash it and wear it again.

## Tampons and cups
These go inside the vagina, so you can swim with them. They take some practice. Read the leaflet with a grown-up first.
- Wash your hands before and after.
- Choose the lowest absorbency that works for you. That is usually the smallest tampon.
- Change a tampon every 4 to 6 hours, and never leave one in for more than 8. Use a pad at night.
- Empty a cup as its leaflet says, and after 12 hours at the very most.

## When to talk to someone
Tell a trusted adult and see a doctor if you soak a pad every hour or two.
Very rarely, a tampon or cup can make someone seriously ill. If you are using one and get a high fever, throw up, feel confused or get a rash like sunburn, take it out and get help at once.
`,
  },
  pms: {
    title: "PMS and big feelings",
    body: `
In the days before a period, you might not feel quite like yourself. Small things can seem huge. You may want a hug one minute, and to be left alone the next.
This is called PMS, short for premenstrual syndrome. It comes from hormones, the tiny messengers that tell your body what to do. It isn't your fault, and it usually eases once your period gets going.

## What you might notice
- Moods that change quickly
- Feeling worried, sad or cranky
- Being more tired than usual
- A puffy tummy or sore breasts
- Headaches or spots
You may get a few of these, or none. It can be different every time.

## Being kind to yourself
- Go to bed in good time.
- Eat regular meals.
- Move in a way that you enjoy.
- Take a break with music, a book or a pet.
- Tell someone: "I'm having a wobbly day."
If you log your mood, you may begin to see a pattern. Knowing why you feel this way can make it easier.

## When to talk to someone
Tell a trusted adult and see a doctor if your feelings get in the way of school, friends or sleep. There is good help to be had.
If you ever think about hurting yourself, tell a trusted adult now. You matter, and you don't have to carry that alone.
`,
  },
  normal: {
    title: "What's normal?",
    body: `
Lots of things! Your periods don't have to match your friend's, your sister's or even your own last one.

## Uneven is normal
A cycle is the days from the start of one period to the start of the next. Most teenagers' cycles last about 21 to 45 days. For the first two or three years, they can jump about. One may be short and the next one long.
That's why Bloom only guesses. If your period comes outside the dots, you haven't done anything wrong. Your body is still finding its rhythm.

## These are normal too
- Bleeding for anything from 2 to 7 days
- Blood that is bright red, dark red or brown
- More blood on some days and less on others
- Milky discharge between periods
- Cramps for two or three days
- A leak now and then. It happens to nearly everyone.

## When to talk to someone
Tell a trusted adult and see a doctor if:
- more than 90 days go by between periods
- you bleed for more than 7 days
- you soak a pad every hour or two
- pain keeps you home from school
- you are 15 and haven't had a period yet
Get help at once if you feel faint while you are bleeding a lot.
You don't need a reason from this list to ask. If you are wondering about something, that is reason enough.
`,
  },
};
