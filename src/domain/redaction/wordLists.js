import { getSearchKey } from '../common/text';

const createKeySet = words =>
  new Set(words.trim().split(/\s+/).map(getSearchKey));

/** Names that are also ordinary words. They stay when the text has them in lower case. */
export const AMBIGUOUS_NAMES = createKeySet(`
  amber an angel april art august autumn bill black bob brook brown chance chase
  cherry cook crystal daisy dawn day destiny do drew faith frank ginger grace
  grant
  gray green grey guy harmony hazel hill holly honey hope hunter iris ivy jack
  jade joy june king lane lily long love mark max may melody mercy miles nick
  olive park pat patience pearl penny poppy rain ray rich river rob robin rose
  ruby sage sandy star storm sue summer sun sunny violet white will willow
  winter wood young
`);

/** Speaker labels that name nobody. "Ella" and "Elle" are left out, since they are also names. */
export const PRONOUN_LABELS = createKeySet(`
  me i myself you yo moi ich eu io ik jag я 我 私 僕 俺 自分 나
  her she him he them they match girl woman man
  lui sie er zij она он 她 他 彼女 相手 상대
`);

/** Pronouns, articles and the like, which are no part of a longer name. */
export const STOP_WORDS = createKeySet(`
  a about after also and are at be before but by for from he her here
  him his how i if in is it just last me my next no not now of
  off on or our she so that the their them then there they this to us via was we
  what when where who why with yes you your
`);

/** Other words that start a line like a speaker's name: roles, headings, days and interjections. */
export const NON_NAME_LABELS = createKeySet(`
  friend person other coach
  answer background btw chat context conversation date edit example fyi goal
  idea message messages nb note notes opener option plan pps problem ps q
  question reply response result situation status step story summary text tldr
  update backstory cons details fact history important info issue outcome pros
  reason reminder rule spoiler tip tl verdict warning
  address age bio education email height hobbies insta instagram ig interests
  job likes link location name number phone photo photos pic pics place profile
  prompt prompts school snap snapchat tel time website whatsapp work
  children drinking drugs ethnicity exercise gender hometown kids languages pets
  politics pronouns religion smoking zodiac
  today tonight tomorrow yesterday morning afternoon evening night day week
  weekend later earlier monday tuesday wednesday thursday friday saturday sunday
  mon tue tues wed thu thurs fri sat
  delivered edited read received seen sent liked replied said wrote
  actually anyway basically honestly seriously finally first second again
  cool good great haha hahaha hello hey hi lmao lol maybe nice oh ok okay same
  sorry sure thanks wait well wow yeah yep absolutely amazing awesome deal
  definitely exactly perfect true
`);

export const TITLES = createKeySet('dr miss mr mrs ms');

export const DATING_APPS = createKeySet(`
  hinge tinder bumble okcupid okc pof badoo happn feeld grindr cmb eharmony
  zoosk muzz
`);
