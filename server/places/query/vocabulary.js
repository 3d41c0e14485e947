// The words of a message or a form, as against those of a name.
const setOf = (list) => new Set(list.split(/\s+/));

/** In hardly any street's name. */
export const GRAMMAR = setOf(`is was are were has have had be been it its this that they them we you
  my your our his her their she he im at on in to for from with about after before but not if when
  who and or by off near behind the please pls thanks thank thx am pm got could would`);

/** Seldom the whole of a name, though a street may be called after one. */
const COMMON = setOf(`i a an of can will do so no also just call text see ask let need needs want
  wants look today tomorrow tonight yesterday asap now last next soon sometime anytime sent ok lol
  monday tuesday wednesday thursday friday saturday sunday inch inches miles feet years yrs yr days
  weeks hours minutes squares sq sqft story tab hail storm wind roof roofs roofing gutters siding
  shingles leak damage house home property gate llc inc insurance insured owner customer adjuster
  claim policy loss dol date phone cell email name contact notes regards`);

export const isProse = (word) => GRAMMAR.has(word) || COMMON.has(word);

/** May lie between the parts of an address without parting them. */
export const FILLER = setOf(`in city town village borough of state zip zipcode postal code is usa
  united states na none null here over out up near by outside`);

export const NUMBER_SIGNS = setOf(`# no number`);

/** A number after one of these is seldom a house. */
export const REFERENCES = setOf(`claim clm policy pol ref file case job lead ticket order wo invoice
  inv permit account acct license lic code number built since id ext`);

/** A name after one of these is a person's. */
export const GREETINGS =
  setOf(`thanks thx you regards sincerely best cheers hi hey hello dear its im
  mr mrs ms miss name insured owner homeowner customer client contact adjuster agent rep attn call
  with for love bless care respectfully`);

/** A number after one of these is likely a house. */
export const LEADS_IN = setOf(`at is its to for from on by of re not address inspect check`);

export const LEADS_TO_TOWN = setOf(`in near outside`);

/** People's names that are also those of states or towns. */
export const NAMES = setOf(`adrian al alex alice allen amanda amber anderson andrew angela anna
  anthony ashley aurora austin bruce bryan carl carson chandler charlotte chester clayton cody dale
  dallas dalton dana daniel david davis dennis donald donna douglas elizabeth emily emma erin eugene
  florence frank franklin gary george georgia gilbert grace hamilton hannah harrison harvey helen
  helena henderson henry holly hudson jack jackson jacob jeff jordan joseph justin kelly kent kevin
  kim kyle laura lawrence lincoln linda logan madison marion mark marshall martinez mason melissa
  michael mitchell monroe moore morris murphy murray nancy norman olivia palmer parker patrick paul
  peter preston rachel ramsey ray rebecca robert rogers roy ruth ryan sandy sarah savannah scott
  sharon shelby sherman spencer susan taylor terry thomas todd tony troy tyler vernon victoria
  virginia walker warren washington wayne wilson`);
