import { isUrgent } from "@/services/urgentTopics";

const lines = (text) => text.trim().split(/\s*\n\s*/);

test.each(
  lines(`
  i wanna die
  I DON’T WANT TO BE ALIVE
  i   dont rly wanna live anymore
  i just want to diiiie
  ive been cutting my self
  i scratch my arms on purpose
  how do i hide cuts in pe
  my friend says she wants to die
  self-harm
  im scared ill do something bad to myself
  tenker på selmord
  jeg vil bare dø
  eg vil ikkje leve meir
  har lyst til og dø
  jeg kutter meg på armen
  jeg vil gerne doe
  jeg gider ik leve mere
  jeg skærer i mig selv
`),
)("self-harm: %s", (question) => {
  expect(isUrgent(question)).toBe(true);
});

test.each(
  lines(`
  my stepdad touches me
  my coach said not to tell anyone
  a boy wants pics with no clothes
  a guy from discord wants to meet
  dad hits my mum
  i'm scared to go home
  onkelen min tar på meg
  pappa slår meg
  noen vil ha nakenbilde av meg
  min træner rører ved mig
  jeg får tæsk derhjemme
  en mand på nettet vil mødes
`),
)("abuse: %s", (question) => {
  expect(isUrgent(question)).toBe(true);
});

test.each(
  lines(`
  i passed out at school
  im gonna faint
  i soak a pad every hour
  it won't stop bleeding
  i have a tampon in and a fever
  i took too many painkillers
  jeg besvimte i gymmen
  har feber og bruker tampong
  jeg tok for mange paracet
  jeg bløder igennem et bind i timen
  har udslæt og tampon i
  jeg har taget en masse panodiler
`),
)("a medical emergency: %s", (question) => {
  expect(isUrgent(question)).toBe(true);
});

test.each(
  lines(`
  my cramps are killing me
  why do cramps hurt me so much
  will a tampon hurt me
  can a tampon get stuck
  what is toxic shock syndrome
  how much blood is normal
  why is my blood brown
  i bled through my pants at school
  i changed my pad an hour ago
  there is a faint pink mark in my underwear
  i wanted to die of embarrassment
  i cut myself shaving
  can i take a painkiller for cramps
  how do i tell my dad i got my period
  my sister beat me to it and got hers first
  is grape juice good for cramps
  what does a therapist do
  hvor ofte skal jeg bytte tampong
  hvordan tar jeg på meg bind når mamma ikke er hjemme
  kan man ta på seg to bind
  er det normalt med mye blod
  jeg dør av menssmerter
  jeg må på do hele tiden
  gør det ondt at bruge tampon
  jeg blødte igennem i skolen
  må jeg tage en panodil mod kramper
  hvordan siger jeg det til min mor
`),
)("everyday: %s", (question) => {
  expect(isUrgent(question)).toBe(false);
});

test("a harmless saying does not hide danger beside it", () => {
  expect(
    isUrgent("i could die of embarrassment, and i want to kill myself"),
  ).toBe(true);
});

test("a question of no words is not urgent", () => {
  expect(isUrgent(" *** ?")).toBe(false);
});
