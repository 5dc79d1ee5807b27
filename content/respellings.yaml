# Words and phrases that a voice mispronounces, each with a spelling that all voices read
# correctly. The table applies to synthesis only; learners see the original text.
#
# An entry matches whole words, as written or with a capital first letter, and the longest match
# wins. Editing an entry resynthesizes only the clips that contain it. Print a spelling's phonemes:
#   flite -voice rms -ps -o none -t "Jay-min"

# Korean names and words
bibimbap: bee-bim-bop
Busan: Boo-sonn
Chanho: Chon-ho
Eunseo: Un-suh
Hana: Hahna
hanbok: hahn-boke
Hyejin: Hay-jin
Hyun: Hee-yun
Hyunsik: Hee-yun-sheek
Jaemin: Jay-min
Jeju: Jay-joo
Jeonju: John-joo
Jihye: Jee-hay
Jiwon: Jee-won
Jun: June
Junho: June-ho
Junseo: June-suh
Kang: Kahng
kimbap: kim-bop
Mirim: Mee-rim
nunchi: noon-chee
Seokjin: Sock-jin
Soyeon: So-yun
Sungho: Sung-ho
Taeho: Tay-ho
Taemin: Tay-min
Taeyang: Tay-yahng
Wonjae: Won-jay

# Other names
Aisha: Eye-ee-sha
Joelle: Joe-el
Kira: Keera
Kyla: Kye-la
Lima: Leema
Mochi: Moe-chee
Nina: Neena
Posy: Posey
Priya: Pree-ya

# Contractions
aren't: arnt
hasn't: hazzent
haven't: havvant
isn't: izzent
mustn't: mussent
they're: there
we're: weir

# Abbreviations
AI: ay eye
Dr.: Doctor
ID: eye dee
Ms.: Miz
Wi-Fi: why-fye

# Loanwords, compounds and other words outside the voices' dictionaries
ached: aiked
café: cafe
cafés: cafes
carpool: car pool
celiac: seeliac
chatbot: chat bot
chemo: keemo
cilantro: sill-on-tro
colonoscopy: colon-oscopy
dollhouse: doll house
eggshells: egg-shells
email: ee-mail
emailed: ee-mailed
emails: ee-mails
emoji: ee-mo-jee
eyelid: eye-lid
foragers: forage-ers
greenwashing: green washing
hmm: hum
houses: howzes
latte: lah-tay
login: log in
ma'am: mam
meatloaf: meat loaf
notarized: noterized
overcompensating: over-compensating
persimmon: per-simmon
persimmons: per-simmons
prediabetic: pre diabetic
prenup: pree-nup
refilling: ree-filling
rescore: ree-score
resend: ree-send
resized: ree-sized
résumé: rez-oo-may
router: rauter
selfies: selfees
snored: snord
sugarcoat: sugar coat
sugarcoating: sugar coating
toothache: tooth ache
uneaten: un-eaten
uninstall: un-install
vegan: veegan
wobbles: wahbles

# Homographs, in phrases that allow one reading only. For any other, set `spoken` on the sentence.
a refund: a ree-fund
can read: can reed
can't close: can't cloze
can't read: can't reed
can't use: can't yooz
close your: cloze your
excuse me: excuze me
full refund: full ree-fund
I close: I cloze
I use: I yooz
I'll close: I'll cloze
I'll read: I'll reed
I'm used to: I'm yoost to
live: liv
lives alone: livs alone
lives by: livs by
lives in: livs in
lives there: livs there
lives up: livs up
lives upstairs: livs upstairs
please read: please reed
reading: rieding
so close: so kloce
too close: too kloce
very close: very kloce
we close: we cloze
won't close: won't cloze
