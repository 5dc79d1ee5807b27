- id: d-5000
  level: A1
  topic: Hobbies
  title: It's not a dog
  voices: { Wanda: female, Eric: male }
  sentences:
    - id: s-5000-00
      speaker: Wanda
      english: What are you drawing?
      korean: 뭐 그리고 있어?
      notes:
        - phrase: drawing
          meaning: (선으로) 그리는
          explanation: 연필이나 펜으로 그리면 draw, 물감으로 칠하면 paint예요.
    - id: s-5000-01
      speaker: Eric
      english: Don't look. It's not done yet.
      korean: 보지 마. 아직 다 안 됐어.
      notes:
        - phrase: not done yet
          meaning: 아직 안 끝난
          explanation: 일, 숙제, 요리가 덜 됐을 때 두루 써요.
    - id: s-5000-02
      speaker: Wanda
      english: Oh, what a cute dog!
      korean: 와, 강아지 진짜 귀엽다!
    - id: s-5000-03
      speaker: Eric
      english: It's a horse.
      korean: 말이야.
    - id: s-5000-04
      speaker: Wanda
      english: But its legs are so short.
      korean: 근데 다리가 너무 짧잖아.
    - id: s-5000-05
      speaker: Eric
      english: I know. The paper is too small.
      korean: 알아. 종이가 너무 작아서 그래.
    - id: s-5000-06
      speaker: Wanda
      english: Well, I like it. Can I have it?
      korean: 그래도 난 마음에 들어. 나 가져도 돼?
      notes:
        - phrase: Can I have it
          meaning: 나 가져도 돼?
          explanation: 달라고 할 때 Give me보다 부드러운 말이에요.
    - id: s-5000-07
      speaker: Eric
      english: Sure. You're my first fan.
      korean: 그럼. 네가 내 첫 번째 팬이야.

- id: d-5001
  level: A1
  topic: Hobbies
  title: Only one song
  voices: { Dante: male, Mira: female }
  sentences:
    - id: s-5001-00
      speaker: Dante
      english: Can you play the piano?
      korean: 피아노 칠 줄 알아요?
      notes:
        - phrase: play the piano
          meaning: 피아노를 치다
          explanation: 악기 앞에는 보통 the를 붙이고, 운동 이름 앞에는 붙이지 않아요.
    - id: s-5001-01
      speaker: Mira
      english: Yes, but I only know one song.
      korean: 네, 근데 딱 한 곡밖에 몰라요.
    - id: s-5001-02
      speaker: Dante
      english: Can I hear it?
      korean: 들어 봐도 돼요?
    - id: s-5001-03
      speaker: Mira
      english: Sure. Is it your birthday?
      korean: 그럼요. 혹시 오늘 생일이에요?

- id: d-5002
  level: A1
  topic: Hobbies
  title: Fishing with Grandpa
  voices: { Grandpa: male, Josie: female }
  sentences:
    - id: s-5002-00
      speaker: Josie
      english: Okay, Grandpa. What do we do now?
      korean: 자, 할아버지. 이제 뭐 해요?
    - id: s-5002-01
      speaker: Grandpa
      english: Now we sit and wait.
      korean: 이제 앉아서 기다리는 거야.
    - id: s-5002-02
      speaker: Josie
      english: For how long?
      korean: 얼마 동안요?
      notes:
        - phrase: For how long
          meaning: 얼마 동안?
          explanation: 상대 말에 이어 기간만 짧게 되물을 때 써요.
    - id: s-5002-03
      speaker: Grandpa
      english: Maybe ten minutes, maybe all day.
      korean: 10분일 수도 있고 하루 종일일 수도 있지.
    - id: s-5002-04
      speaker: Josie
      english: All day? Fishing is boring.
      korean: 하루 종일요? 낚시 재미없어요.
      notes:
        - phrase: boring
          meaning: 지루한
          explanation: 일이 지루하면 boring, 내가 심심하면 bored예요.
    - id: s-5002-05
      speaker: Grandpa
      english: Not so loud. The fish can hear you.
      korean: 목소리 좀 낮춰. 물고기가 듣는다.
      notes:
        - phrase: Not so loud
          meaning: 좀 조용히
          explanation: 소리를 조금 낮춰 달라는 말로, Be quiet보다 덜 딱딱해요.
    - id: s-5002-06
      speaker: Josie
      english: Do fish have ears?
      korean: 물고기도 귀가 있어요?
    - id: s-5002-07
      speaker: Grandpa
      english: Yes, inside their heads.
      korean: 그럼, 머리 안쪽에 있지.
    - id: s-5002-08
      speaker: Josie
      english: Grandpa, something is pulling!
      korean: 할아버지, 뭐가 당겨요!
    - id: s-5002-09
      speaker: Grandpa
      english: That's a fish! Use both hands!
      korean: 물고기다! 두 손을 다 써!
    - id: s-5002-10
      speaker: Josie
      english: It's so strong! Help me!
      korean: 힘이 너무 세요! 도와주세요!
    - id: s-5002-11
      speaker: Grandpa
      english: You can do it. Nice and slow.
      korean: 할 수 있어. 살살 천천히.
      notes:
        - phrase: Nice and slow
          meaning: 살살 천천히
          explanation: nice and는 뒤의 말에 '딱 좋게'라는 느낌을 더해요.
    - id: s-5002-12
      speaker: Josie
      english: Look, here it comes!
      korean: 보세요, 올라와요!
    - id: s-5002-13
      speaker: Grandpa
      english: Good job! That's your first fish.
      korean: 잘했다! 네 첫 물고기구나.
      notes:
        - phrase: Good job
          meaning: 잘했어
          explanation: 직업과 상관없이 무언가를 잘 해낸 사람을 칭찬하는 말이에요.
    - id: s-5002-14
      speaker: Josie
      english: It's looking at me. Can we let it go?
      korean: 저를 쳐다봐요. 놓아줘도 돼요?
      notes:
        - phrase: let it go
          meaning: 놓아주다
          explanation: 잡고 있던 것을 풀어 준다는 뜻이에요. '레릿고'처럼 이어 말해요.
    - id: s-5002-15
      speaker: Grandpa
      english: Of course. Then do you want to go home?
      korean: 그럼. 그러고 나서 집에 갈까?
    - id: s-5002-16
      speaker: Josie
      english: No, let's stay. I want to try again.
      korean: 아니요, 더 있어요. 또 해 보고 싶어요.

- id: d-5003
  level: A1
  topic: Hobbies
  title: A very long scarf
  voices: { Nell: female, Hoon: male }
  sentences:
    - id: s-5003-00
      speaker: Nell
      english: You always have nice scarves.
      korean: 늘 예쁜 목도리를 하고 다니시네요.
      notes:
        - phrase: scarves
          meaning: 목도리들
          explanation: 겨울 목도리도 scarf이고 복수형은 scarves예요. 미국에서 muffler는 주로 자동차 소음기를 뜻해요.
    - id: s-5003-01
      speaker: Hoon
      english: Thanks. I make them myself.
      korean: 고마워요. 제가 직접 떠요.
      notes:
        - phrase: myself
          meaning: 내가 직접
          explanation: 문장 끝에 붙이면 남의 손을 빌리지 않았다는 뜻이에요.
    - id: s-5003-02
      speaker: Nell
      english: Really? You can knit?
      korean: 정말요? 뜨개질할 줄 알아요?
      notes:
        - phrase: knit
          meaning: 뜨개질하다
          explanation: 첫 글자 k는 소리가 나지 않아요. '니트' 옷은 보통 sweater라고 해요.
    - id: s-5003-03
      speaker: Hoon
      english: I do it on the train every morning.
      korean: 아침마다 전철에서 해요.
    - id: s-5003-04
      speaker: Nell
      english: Why is this one so long?
      korean: 근데 이건 왜 이렇게 길어요?
    - id: s-5003-05
      speaker: Hoon
      english: I live far from work.
      korean: 집이 회사에서 멀거든요.
    - id: s-5003-06
      speaker: Nell
      english: Can you make hats, too?
      korean: 모자도 뜰 수 있어요?
    - id: s-5003-07
      speaker: Hoon
      english: Not yet. Do you want a scarf?
      korean: 아직은요. 목도리 하나 드릴까요?
    - id: s-5003-08
      speaker: Nell
      english: Yes, please. A red one!
      korean: 네, 좋아요. 빨간색으로요!

- id: d-5004
  level: A1
  topic: Hobbies
  title: The last puzzle piece
  voices: { Gabe: male, Tara: female }
  sentences:
    - id: s-5004-00
      speaker: Gabe
      english: We need just one more piece.
      korean: 이제 딱 한 조각만 있으면 돼.
    - id: s-5004-01
      speaker: Tara
      english: But the box is empty.
      korean: 근데 상자가 비었어.
    - id: s-5004-02
      speaker: Gabe
      english: Oh, no. Is it on the floor?
      korean: 이런. 바닥에 있나?
    - id: s-5004-03
      speaker: Tara
      english: I don't see it. What color is it?
      korean: 안 보이는데. 무슨 색이야?
      notes:
        - phrase: I don't see it
          meaning: 안 보여
          explanation: 찾는 물건이 눈에 안 띌 때 영어는 나를 주어로 말해요.
    - id: s-5004-04
      speaker: Gabe
      english: Blue. It's part of the sky.
      korean: 파란색. 하늘 부분이야.
    - id: s-5004-05
      speaker: Tara
      english: Stand up for a second.
      korean: 잠깐 일어나 봐.
      notes:
        - phrase: for a second
          meaning: 잠깐
          explanation: 꼭 일 초가 아니라 아주 짧은 시간을 뜻해요.
    - id: s-5004-06
      speaker: Gabe
      english: Why? I'm not sitting on it.
      korean: 왜? 나 안 깔고 앉았어.
    - id: s-5004-07
      speaker: Tara
      english: Yes, you are. There it is!
      korean: 깔고 앉았거든. 거기 있네!
      notes:
        - phrase: There it is
          meaning: 거기 있네
          explanation: 찾던 것을 발견한 순간에 해요. '데어리리즈'처럼 이어져요.
    - id: s-5004-08
      speaker: Gabe
      english: Sorry! You can put it in.
      korean: 미안! 네가 끼워.

- id: d-5005
  level: A1
  topic: Hobbies
  title: We need one more player
  voices: { Mateo: male, Jill: female, Chris: male-2 }
  sentences:
    - id: s-5005-00
      speaker: Mateo
      english: Hey, do you play soccer?
      korean: 저기요, 축구 하세요?
    - id: s-5005-01
      speaker: Jill
      english: Sometimes. Why?
      korean: 가끔요. 왜요?
    - id: s-5005-02
      speaker: Mateo
      english: We need one more player.
      korean: 한 명이 모자라서요.
    - id: s-5005-03
      speaker: Chris
      english: Do you want to join us?
      korean: 같이 하실래요?
      notes:
        - phrase: join us
          meaning: 우리와 함께하다
          explanation: join 뒤에는 with 없이 사람이 바로 와요.
    - id: s-5005-04
      speaker: Jill
      english: Sure, but I'm not very good.
      korean: 좋아요, 근데 잘은 못해요.
    - id: s-5005-05
      speaker: Chris
      english: That's okay. It's just for fun.
      korean: 괜찮아요. 그냥 재미로 하는 거예요.
    - id: s-5005-06
      speaker: Mateo
      english: You're on my team. Here's the ball!
      korean: 저랑 같은 팀이에요. 자, 공 받아요!
      notes:
        - phrase: on my team
          meaning: 나와 같은 팀인
          explanation: 미국 영어에서는 팀에 속해 있다고 할 때 in보다 on을 써요.
    - id: s-5005-07
      speaker: Chris
      english: Wow, what a goal!
      korean: 와, 멋진 골이네요!
      notes:
        - phrase: what a goal
          meaning: 멋진 골이다
          explanation: What a 뒤에 명사만 넣어도 감탄하는 말이 돼요.
    - id: s-5005-08
      speaker: Chris
      english: Next game, you're with me.
      korean: 다음 경기는 저랑 같은 편 해요.

- id: d-5006
  level: A1
  topic: Hobbies
  title: Five more pages
  voices: { Abe: male, Lucia: female }
  sentences:
    - id: s-5006-00
      speaker: Abe
      english: Are you still reading? It's one o'clock!
      korean: 아직도 읽어? 한 시야!
    - id: s-5006-01
      speaker: Lucia
      english: Five more pages. This is the best part.
      korean: 다섯 쪽만 더. 여기가 제일 재밌는 부분이야.
      notes:
        - phrase: the best part
          meaning: 제일 재미있는 대목
          explanation: 책이나 영화에서 가장 좋은 부분을 가리킬 때 써요.

- id: d-5007
  level: A1
  topic: Hobbies
  title: My first tomato
  voices: { Edna: female, Sang: male }
  sentences:
    - id: s-5007-00
      speaker: Edna
      english: Come and see my garden.
      korean: 와서 내 텃밭 좀 봐.
    - id: s-5007-01
      speaker: Sang
      english: What do you grow here?
      korean: 여기서 뭐 키워?
      notes:
        - phrase: grow
          meaning: (식물을) 키우다
          explanation: 채소나 꽃에는 grow를 쓰고, 아이나 동물에는 raise를 써요.
    - id: s-5007-02
      speaker: Edna
      english: Tomatoes. I water them every day.
      korean: 토마토. 매일 물을 줘.
      notes:
        - phrase: water them
          meaning: 물을 주다
          explanation: water는 동사로도 써서 give가 필요 없어요.
    - id: s-5007-03
      speaker: Sang
      english: I only see one tomato.
      korean: 토마토가 하나밖에 안 보이는데.
    - id: s-5007-04
      speaker: Edna
      english: Yes, that's my first one.
      korean: 응, 그게 첫 열매야.
    - id: s-5007-05
      speaker: Sang
      english: It looks good. Let's eat it.
      korean: 맛있어 보인다. 먹자.
      notes:
        - phrase: looks good
          meaning: 맛있어 보이다
          explanation: 음식에는 delicious 대신 good만 써도 충분해요.
    - id: s-5007-06
      speaker: Edna
      english: Wait! I need a picture first.
      korean: 잠깐! 사진부터 찍어야 돼.
    - id: s-5007-07
      speaker: Sang
      english: Okay. Then I get half, right?
      korean: 알았어. 그러고 나서 반은 내 거지?
    - id: s-5007-08
      speaker: Edna
      english: Right. Go get a knife.
      korean: 그럼. 가서 칼 가져와.

- id: d-5008
  level: A1
  topic: Hobbies
  title: I can't dance
  voices: { Lola: female, Stan: male }
  sentences:
    - id: s-5008-00
      speaker: Lola
      english: I love this song. Let's dance!
      korean: 나 이 노래 너무 좋아. 춤추자!
    - id: s-5008-01
      speaker: Stan
      english: No, thanks. I'm a bad dancer.
      korean: 아니, 됐어. 나 춤 못 춰.
      notes:
        - phrase: a bad dancer
          meaning: 춤을 못 추는 사람
          explanation: 직업이 아니어도 '형용사 + 사람'으로 실력을 말해요.
    - id: s-5008-02
      speaker: Lola
      english: It's easy. Just watch my feet.
      korean: 쉬워. 내 발만 봐.
    - id: s-5008-03
      speaker: Lola
      english: Left, right, and turn.
      korean: 왼쪽, 오른쪽, 그리고 돌아.
    - id: s-5008-04
      speaker: Stan
      english: Slow down, please!
      korean: 좀 천천히 해 줘!
      notes:
        - phrase: Slow down
          meaning: 천천히 해
          explanation: 동작, 말, 운전 속도를 늦춰 달라고 할 때 다 써요.
    - id: s-5008-05
      speaker: Lola
      english: Okay. Left, right, left.
      korean: 알았어. 왼쪽, 오른쪽, 왼쪽.
    - id: s-5008-06
      speaker: Stan
      english: Are people looking at me?
      korean: 사람들이 나 쳐다봐?
    - id: s-5008-07
      speaker: Lola
      english: No, nobody cares.
      korean: 아니, 아무도 신경 안 써.
      notes:
        - phrase: nobody cares
          meaning: 아무도 신경 안 써
          explanation: nobody는 단수로 취급해서 동사에 s가 붙어요.
    - id: s-5008-08
      speaker: Stan
      english: Hey, this is fun! One more song?
      korean: 오, 이거 재밌다! 한 곡 더 출까?

- id: d-5009
  level: A1
  topic: Hobbies
  title: An easy card game
  voices: { Rita: female, Joon: male, Hank: male-2 }
  sentences:
    - id: s-5009-00
      speaker: Rita
      english: Who wants to play cards?
      korean: 카드 게임 할 사람?
      notes:
        - phrase: Who wants to
          meaning: ~할 사람?
          explanation: 여럿에게 같이 하자고 제안할 때 쓰는 말이에요.
    - id: s-5009-01
      speaker: Hank
      english: Me! I love this game.
      korean: 나! 나 이 게임 진짜 좋아해.
    - id: s-5009-02
      speaker: Joon
      english: I don't know how to play.
      korean: 난 어떻게 하는지 몰라.
      notes:
        - phrase: how to play
          meaning: 하는 방법
          explanation: how to 뒤에 동사를 넣으면 '~하는 법'이 돼요.
    - id: s-5009-03
      speaker: Rita
      english: It's easy. Everyone gets five cards.
      korean: 쉬워. 다 다섯 장씩 받아.
    - id: s-5009-04
      speaker: Rita
      english: Put red on red, or black on black.
      korean: 빨강 위엔 빨강, 검정 위엔 검정을 내.
    - id: s-5009-05
      speaker: Joon
      english: And how do I win?
      korean: 어떻게 하면 이겨?
    - id: s-5009-06
      speaker: Hank
      english: Use all your cards first.
      korean: 카드를 제일 먼저 다 내면 돼.
    - id: s-5009-07
      speaker: Joon
      english: Okay. I have four red cards.
      korean: 알았어. 나 빨간 카드 네 장 있어.
    - id: s-5009-08
      speaker: Rita
      english: Don't tell us!
      korean: 우리한테 말하면 안 되지!
    - id: s-5009-09
      speaker: Joon
      english: Sorry. Who goes first?
      korean: 미안. 누가 먼저 해?
      notes:
        - phrase: goes first
          meaning: 먼저 하다
          explanation: 게임에서 자기 차례를 하는 것을 go라고 해요.
    - id: s-5009-10
      speaker: Hank
      english: I do. Here's a red nine.
      korean: 내가 먼저야. 자, 빨간색 9야.
    - id: s-5009-11
      speaker: Rita
      english: Hank, what's under your leg?
      korean: 행크, 다리 밑에 그거 뭐야?
    - id: s-5009-12
      speaker: Hank
      english: Nothing. It's just a card.
      korean: 아무것도 아니야. 그냥 카드야.
    - id: s-5009-13
      speaker: Rita
      english: You're cheating again!
      korean: 너 또 속임수 쓰는구나!
      notes:
        - phrase: cheating
          meaning: 속임수를 쓰는
          explanation: 게임의 반칙도, 시험의 '커닝'도 영어로는 cheating이에요.
    - id: s-5009-14
      speaker: Joon
      english: Is that part of the game?
      korean: 그것도 게임의 일부야?
    - id: s-5009-15
      speaker: Rita
      english: No, it's not. Let's start over.
      korean: 아니야. 처음부터 다시 하자.
      notes:
        - phrase: start over
          meaning: 처음부터 다시 하다
          explanation: 여기서 over는 '다시'라는 뜻이에요.
    - id: s-5009-16
      speaker: Rita
      english: And Hank, hands on the table.
      korean: 그리고 행크, 손은 탁자 위에 올려.

- id: d-5010
  level: A1
  topic: Hobbies
  title: A box of rocks
  voices: { Ms. Diaz: female, Arlo: male }
  sentences:
    - id: s-5010-00
      speaker: Ms. Diaz
      english: That box looks heavy, Arlo.
      korean: 알로야, 그 상자 무거워 보이는구나.
    - id: s-5010-01
      speaker: Arlo
      english: It's full of rocks. I collect them.
      korean: 돌이 가득 들었어요. 제가 모으거든요.
      notes:
        - phrase: full of
          meaning: ~로 가득한
          explanation: 두 단어를 이어 '풀러브'처럼 말해요.
    - id: s-5010-02
      speaker: Ms. Diaz
      english: How many do you have?
      korean: 몇 개나 있니?
    - id: s-5010-03
      speaker: Arlo
      english: About eighty.
      korean: 여든 개쯤요.
      notes:
        - phrase: About
          meaning: 약, ~쯤
          explanation: 숫자 앞에 붙이면 대략 그 정도라는 뜻이에요.
    - id: s-5010-04
      speaker: Ms. Diaz
      english: Which one is your favorite?
      korean: 어떤 게 제일 좋아?
      notes:
        - phrase: your favorite
          meaning: 제일 좋아하는 것
          explanation: "'가장'의 뜻이 이미 들어 있어서 most를 붙이지 않아요."
    - id: s-5010-05
      speaker: Arlo
      english: This one. It looks like a potato.
      korean: 이거요. 감자처럼 생겼어요.
    - id: s-5010-06
      speaker: Ms. Diaz
      english: I have a pretty white one at home.
      korean: 우리 집에 예쁜 흰 돌이 하나 있는데.
    - id: s-5010-07
      speaker: Ms. Diaz
      english: Do you want it?
      korean: 그거 가질래?
    - id: s-5010-08
      speaker: Arlo
      english: Yes! That makes eighty-one.
      korean: 네! 그럼 여든한 개예요.

- id: d-5011
  level: A1
  topic: Hobbies
  title: No wind for the kite
  voices: { Pia: female, Ron: male }
  sentences:
    - id: s-5011-00
      speaker: Pia
      english: Let's fly my new kite.
      korean: 내 새 연 날리자.
      notes:
        - phrase: fly
          meaning: 날리다
          explanation: "'날다'뿐 아니라 연이나 드론을 '날리다'라는 뜻도 있어요."
    - id: s-5011-01
      speaker: Ron
      english: But there's no wind today.
      korean: 근데 오늘 바람이 없잖아.
    - id: s-5011-02
      speaker: Pia
      english: What about the beach?
      korean: 바닷가는 어때?
    - id: s-5011-03
      speaker: Ron
      english: Good idea. It's always windy there.
      korean: 좋은 생각이야. 거긴 늘 바람이 불잖아.

- id: d-5012
  level: A1
  topic: Hobbies
  title: First time on the ice
  voices: { Boris: male, Ayla: female }
  sentences:
    - id: s-5012-00
      speaker: Ayla
      english: Is this your first time skating?
      korean: 스케이트 처음 타?
      notes:
        - phrase: first time skating
          meaning: 스케이트가 처음인
          explanation: first time 뒤에 -ing를 붙이면 처음 해 보는 일을 말할 수 있어요.
    - id: s-5012-01
      speaker: Boris
      english: Yes, and I like this wall.
      korean: 응, 난 이 벽이 좋아.
    - id: s-5012-02
      speaker: Ayla
      english: You can't stay there all day.
      korean: 하루 종일 거기 있을 순 없잖아.
    - id: s-5012-03
      speaker: Ayla
      english: Here, take my hand.
      korean: 자, 내 손 잡아.
      notes:
        - phrase: take my hand
          meaning: 내 손을 잡아
          explanation: 내민 손을 잡는 건 catch가 아니라 take예요.
    - id: s-5012-04
      speaker: Boris
      english: Please don't go fast.
      korean: 제발 빨리 가지 마.
    - id: s-5012-05
      speaker: Ayla
      english: Look at me, not your feet.
      korean: 발 말고 나를 봐.
    - id: s-5012-06
      speaker: Boris
      english: I'm moving! I'm skating!
      korean: 움직인다! 나 타고 있어!
    - id: s-5012-07
      speaker: Ayla
      english: See? You're doing great.
      korean: 거봐. 잘하고 있어.
      notes:
        - phrase: You're doing great
          meaning: 잘하고 있어
          explanation: 한창 애쓰는 사람을 도중에 격려할 때 써요.
    - id: s-5012-08
      speaker: Boris
      english: One question. How do I stop?
      korean: 질문 하나. 어떻게 멈춰?
    - id: s-5012-09
      speaker: Ayla
      english: Bend your knees. I can show you.
      korean: 무릎을 굽혀. 내가 보여 줄게.

- id: d-5013
  level: A1
  topic: Hobbies
  title: Salt or sugar?
  voices: { Emmett: male, Coral: female }
  sentences:
    - id: s-5013-00
      speaker: Emmett
      english: I bake every Sunday. Try a cookie.
      korean: 나 일요일마다 베이킹해. 쿠키 하나 먹어 봐.
      notes:
        - phrase: Try
          meaning: 먹어 보다
          explanation: 음식 앞에 쓰면 맛을 한번 보라는 뜻이에요.
    - id: s-5013-01
      speaker: Coral
      english: Thanks! They smell great.
      korean: 고마워! 냄새 좋다.
    - id: s-5013-02
      speaker: Emmett
      english: Well? How is it?
      korean: 자, 어때?
      notes:
        - phrase: How is it
          meaning: 어때?
          explanation: 지금 먹거나 해 보고 있는 것의 느낌을 물을 때 써요.
    - id: s-5013-03
      speaker: Coral
      english: Can I have some water, please?
      korean: 물 좀 줄래?
    - id: s-5013-04
      speaker: Emmett
      english: Why? Is it too sweet?
      korean: 왜? 너무 달아?
    - id: s-5013-05
      speaker: Coral
      english: No. Show me your sugar.
      korean: 아니. 설탕 좀 보여 줘.
    - id: s-5013-06
      speaker: Emmett
      english: It's right here, in this bag.
      korean: 바로 여기, 이 봉지에 있어.
      notes:
        - phrase: right here
          meaning: 바로 여기
          explanation: 이때 right는 오른쪽이 아니라 '바로'라는 강조예요.
    - id: s-5013-07
      speaker: Coral
      english: Emmett, this is salt.
      korean: 에밋, 이거 소금이야.
    - id: s-5013-08
      speaker: Emmett
      english: Oh, no. Can you help me make more?
      korean: 이런. 다시 만드는 거 도와줄래?
    - id: s-5013-09
      speaker: Coral
      english: Sure. Let's find the sugar first.
      korean: 그래. 설탕부터 찾자.

- id: d-5014
  level: A1
  topic: Hobbies
  title: Is sleeping a hobby?
  voices: { Faye: female, Dongho: male }
  sentences:
    - id: s-5014-00
      speaker: Faye
      english: What do you do in your free time?
      korean: 시간 날 때 뭐 하세요?
      notes:
        - phrase: in your free time
          meaning: 시간 날 때
          explanation: 취미를 물을 때 What's your hobby보다 흔히 쓰는 표현이에요.
    - id: s-5014-01
      speaker: Dongho
      english: I take long naps.
      korean: 낮잠을 오래 자요.
      notes:
        - phrase: take long naps
          meaning: 낮잠을 길게 자다
          explanation: 낮잠을 '잔다'고 할 때는 보통 sleep 대신 take를 써요.
    - id: s-5014-02
      speaker: Faye
      english: That's not a hobby.
      korean: 그건 취미가 아니잖아요.
    - id: s-5014-03
      speaker: Dongho
      english: But I practice every weekend.
      korean: 그래도 주말마다 연습하는걸요.

- id: d-5015
  level: A1
  topic: Hobbies
  title: Singing in the shower
  voices: { Cliff: male, Uma: female }
  sentences:
    - id: s-5015-00
      speaker: Cliff
      english: You have a nice voice. Do you sing?
      korean: 목소리가 좋으시네요. 노래하세요?
    - id: s-5015-01
      speaker: Uma
      english: Only in the shower.
      korean: 샤워할 때만요.
      notes:
        - phrase: in the shower
          meaning: 샤워 중에
          explanation: 샤워하는 공간 안에 있다는 말로 '샤워 중'을 나타내요.
    - id: s-5015-02
      speaker: Cliff
      english: Our band needs a singer.
      korean: 우리 밴드에 보컬이 필요한데요.
    - id: s-5015-03
      speaker: Uma
      english: Really? Let me think about it.
      korean: 정말요? 생각 좀 해 볼게요.

- id: d-5016
  level: A1
  topic: Hobbies
  title: Finding an evening class
  voices: { Clerk: male, Gloria: female }
  sentences:
    - id: s-5016-00
      speaker: Clerk
      english: Hello. Can I help you?
      korean: 안녕하세요. 뭘 도와드릴까요?
    - id: s-5016-01
      speaker: Gloria
      english: Yes, I want to try something new.
      korean: 네, 새로운 걸 해 보고 싶어서요.
      notes:
        - phrase: something new
          meaning: 새로운 것
          explanation: something을 꾸미는 형용사는 뒤에 와요.
    - id: s-5016-02
      speaker: Clerk
      english: We have a cooking class on Monday.
      korean: 월요일에 요리 수업이 있어요.
    - id: s-5016-03
      speaker: Gloria
      english: No, I cook every day at home.
      korean: 아니요, 요리는 집에서 매일 해요.
    - id: s-5016-04
      speaker: Clerk
      english: Do you like flowers?
      korean: 꽃은 좋아하세요?
    - id: s-5016-05
      speaker: Gloria
      english: They're okay. What else do you have?
      korean: 그냥 그래요. 또 뭐가 있어요?
      notes:
        - phrase: What else
          meaning: 그 밖에 무엇
          explanation: 다른 선택지를 더 듣고 싶을 때 써요.
    - id: s-5016-06
      speaker: Clerk
      english: There's a nice, quiet art class.
      korean: 조용하고 좋은 미술 수업도 있어요.
    - id: s-5016-07
      speaker: Gloria
      english: Wait, what's that noise?
      korean: 잠깐만요, 저건 무슨 소리예요?
    - id: s-5016-08
      speaker: Clerk
      english: Sorry, that's the drum class.
      korean: 죄송해요, 드럼 수업이에요.
    - id: s-5016-09
      speaker: Gloria
      english: Is it for beginners?
      korean: 초보자 수업인가요?
      notes:
        - phrase: for beginners
          meaning: 초보자를 위한
          explanation: 수업이나 책의 수준을 확인할 때 유용해요.
    - id: s-5016-10
      speaker: Clerk
      english: Yes, but the students are all very young.
      korean: 네, 근데 수강생이 다 아주 어려요.
    - id: s-5016-11
      speaker: Gloria
      english: That's fine. I'm only seventy-two.
      korean: 괜찮아요. 나도 일흔둘밖에 안 됐어요.
    - id: s-5016-12
      speaker: Clerk
      english: Great! It's every Thursday at six.
      korean: 좋습니다! 매주 목요일 여섯 시예요.
    - id: s-5016-13
      speaker: Gloria
      english: Do I need to bring anything?
      korean: 뭐 가져와야 하는 게 있나요?
    - id: s-5016-14
      speaker: Clerk
      english: No, we have everything here.
      korean: 아니요, 여기 다 있어요.
    - id: s-5016-15
      speaker: Gloria
      english: Good. Where do I sign up?
      korean: 좋네요. 어디서 신청해요?
      notes:
        - phrase: sign up
          meaning: 신청하다, 등록하다
          explanation: 수업 이름을 붙일 때는 sign up for the class처럼 for를 써요.
    - id: s-5016-16
      speaker: Clerk
      english: Right here. You can start today.
      korean: 여기서요. 오늘부터 하셔도 돼요.

- id: d-5017
  level: A1
  topic: Hobbies
  title: A run at five
  voices: { Jerome: male, Jess: female }
  sentences:
    - id: s-5017-00
      speaker: Jerome
      english: I go running every morning. Come with me!
      korean: 나 아침마다 달리기해. 같이 하자!
      notes:
        - phrase: go running
          meaning: 달리러 가다
          explanation: 운동이나 여가 활동은 go 뒤에 to 없이 -ing를 붙여요.
    - id: s-5017-01
      speaker: Jess
      english: Sounds good. What time?
      korean: 좋아. 몇 시에?
    - id: s-5017-02
      speaker: Jerome
      english: Five o'clock.
      korean: 다섯 시.
    - id: s-5017-03
      speaker: Jess
      english: Sorry, that's too early for me.
      korean: 미안, 나한텐 너무 일러.

- id: d-5018
  level: A1
  topic: Hobbies
  title: A strike in the wrong lane
  voices: { Dina: female, Marty: male }
  sentences:
    - id: s-5018-00
      speaker: Dina
      english: This bowling ball is too heavy.
      korean: 이 볼링공 너무 무거워.
    - id: s-5018-01
      speaker: Marty
      english: Try the pink one. It's light.
      korean: 분홍색 공 써 봐. 가벼워.
      notes:
        - phrase: the pink one
          meaning: 분홍색 것
          explanation: 앞에 나온 ball을 되풀이하지 않으려고 one을 써요.
    - id: s-5018-02
      speaker: Dina
      english: Oh, that's much better.
      korean: 오, 훨씬 낫다.
      notes:
        - phrase: much better
          meaning: 훨씬 나은
          explanation: better를 강조할 때는 very가 아니라 much를 써요.
    - id: s-5018-03
      speaker: Marty
      english: Now keep your arm straight.
      korean: 이제 팔을 쭉 펴고 있어.
    - id: s-5018-04
      speaker: Dina
      english: Okay, here I go!
      korean: 좋아, 간다!
      notes:
        - phrase: here I go
          meaning: 자, 간다
          explanation: 무언가를 막 시작하는 순간에 스스로 외치는 말이에요.
    - id: s-5018-05
      speaker: Dina
      english: Look! All ten are down!
      korean: 봐! 열 개 다 쓰러졌어!
    - id: s-5018-06
      speaker: Marty
      english: Yes, but that's not our lane.
      korean: 응, 근데 거기 우리 레인 아니야.
    - id: s-5018-07
      speaker: Dina
      english: Oh, no. Is that man angry?
      korean: 어떡해. 저 아저씨 화났어?
    - id: s-5018-08
      speaker: Marty
      english: No, he's very happy.
      korean: 아니, 아주 좋아하는데.

- id: d-5019
  level: A1
  topic: Hobbies
  title: Where is the coin?
  voices: { Ezra: male, Aunt Bea: female }
  sentences:
    - id: s-5019-00
      speaker: Ezra
      english: Do you want to see a magic trick?
      korean: 마술 하나 보실래요?
      notes:
        - phrase: a magic trick
          meaning: 마술 하나
          explanation: magic은 셀 수 없어서 마술 한 가지는 trick을 붙여 말해요.
    - id: s-5019-01
      speaker: Aunt Bea
      english: Of course I do!
      korean: 당연히 보고 싶지!
    - id: s-5019-02
      speaker: Ezra
      english: Watch this coin. Now close your eyes.
      korean: 이 동전 잘 보세요. 이제 눈 감으세요.
    - id: s-5019-03
      speaker: Aunt Bea
      english: But then I can't watch it.
      korean: 그러면 볼 수가 없잖아.
    - id: s-5019-04
      speaker: Ezra
      english: Please? I'm still learning.
      korean: 제발요. 아직 배우는 중이란 말이에요.
      notes:
        - phrase: still learning
          meaning: 아직 배우는 중인
          explanation: 서툴러도 이해해 달라고 할 때 쓰기 좋아요.
    - id: s-5019-05
      speaker: Aunt Bea
      english: All right, they're closed.
      korean: 알았어, 감았어.
    - id: s-5019-06
      speaker: Ezra
      english: Now open them. It's gone!
      korean: 이제 뜨세요. 사라졌죠!
      notes:
        - phrase: It's gone
          meaning: 사라졌다
          explanation: 있던 것이 없어진 상태예요. 음식을 다 먹었을 때도 써요.
    - id: s-5019-07
      speaker: Aunt Bea
      english: Wow! Is it under your shoe?
      korean: 와! 신발 밑에 있니?
    - id: s-5019-08
      speaker: Ezra
      english: I can't tell you. It's magic.
      korean: 말 못 해요. 마술이니까요.

- id: d-5020
  level: A1
  topic: Hobbies
  title: A thousand cat pictures
  voices: { Otto: male, Sena: female }
  sentences:
    - id: s-5020-00
      speaker: Otto
      english: Nice camera! What do you take pictures of?
      korean: 카메라 좋네요! 뭘 찍으세요?
      notes:
        - phrase: take pictures of
          meaning: ~의 사진을 찍다
          explanation: 찍는 대상 앞에 of를 쓰고, 질문에서도 끝에 남겨 둬요.
    - id: s-5020-01
      speaker: Sena
      english: Lots of things. Here, take a look.
      korean: 이것저것요. 자, 한번 보세요.
    - id: s-5020-02
      speaker: Otto
      english: These are all the same cat.
      korean: 전부 같은 고양이인데요.
    - id: s-5020-03
      speaker: Sena
      english: Yes, but on different chairs.
      korean: 네, 그래도 의자는 다 달라요.

- id: d-5021
  level: A1
  topic: Hobbies
  title: Friday is movie night
  voices: { Kira: female, Blake: male }
  sentences:
    - id: s-5021-00
      speaker: Kira
      english: What kind of movies do you like?
      korean: 어떤 영화 좋아해?
      notes:
        - phrase: What kind of
          meaning: 어떤 종류의
          explanation: 음악, 음식, 책의 취향을 물을 때 두루 써요.
    - id: s-5021-01
      speaker: Blake
      english: Funny ones. How about you?
      korean: 웃긴 거. 너는?
    - id: s-5021-02
      speaker: Kira
      english: I watch a scary movie every Friday.
      korean: 난 금요일마다 무서운 영화를 봐.
      notes:
        - phrase: scary
          meaning: 무서운
          explanation: 겁을 주는 쪽은 scary, 겁먹은 사람은 scared예요.
    - id: s-5021-03
      speaker: Blake
      english: Alone? At night?
      korean: 혼자? 밤에?
    - id: s-5021-04
      speaker: Kira
      english: Yes, with the lights off.
      korean: 응, 불 다 끄고.
      notes:
        - phrase: with the lights off
          meaning: 불을 끈 채로
          explanation: with는 '~한 채로'라는 상태도 나타내요.
    - id: s-5021-05
      speaker: Blake
      english: How do you sleep after that?
      korean: 그러고 나서 잠이 와?
    - id: s-5021-06
      speaker: Kira
      english: Very well. Do you want to try one?
      korean: 아주 잘 와. 너도 한 편 볼래?
    - id: s-5021-07
      speaker: Blake
      english: Okay, but at two in the afternoon.
      korean: 좋아, 대신 낮 두 시에.
    - id: s-5021-08
      speaker: Kira
      english: Fine. You bring the popcorn.
      korean: 그래. 팝콘은 네가 가져와.

- id: d-5022
  level: A1
  topic: Hobbies
  title: Making a paper bird
  voices: { Haru: female, Neal: male }
  sentences:
    - id: s-5022-00
      speaker: Neal
      english: That's a beautiful paper bird.
      korean: 종이 새 정말 예쁘네요.
    - id: s-5022-01
      speaker: Neal
      english: Can you teach me?
      korean: 저도 가르쳐 줄 수 있어요?
    - id: s-5022-02
      speaker: Haru
      english: Sure. First, fold the paper in half.
      korean: 그럼요. 먼저 종이를 반으로 접으세요.
      notes:
        - phrase: in half
          meaning: 반으로
          explanation: 접거나 자를 때 써요. half 앞에 a를 넣지 않아요.
    - id: s-5022-03
      speaker: Neal
      english: Okay. What's next?
      korean: 네. 다음은요?
      notes:
        - phrase: What's next
          meaning: 다음은 뭐예요?
          explanation: 순서대로 배우는 중에 다음 단계를 물을 때 써요.
    - id: s-5022-04
      speaker: Haru
      english: Turn it over and do it again.
      korean: 뒤집어서 한 번 더 하세요.
      notes:
        - phrase: Turn it over
          meaning: 뒤집다
          explanation: 종이, 카드, 고기의 앞뒷면을 바꿀 때 써요.
    - id: s-5022-05
      speaker: Haru
      english: Now open this part. That's the head.
      korean: 이제 이 부분을 펴세요. 그게 머리예요.
    - id: s-5022-06
      speaker: Neal
      english: My bird has two heads.
      korean: 제 새는 머리가 두 개인데요.
    - id: s-5022-07
      speaker: Haru
      english: No, one of them is the tail.
      korean: 아니에요, 하나는 꼬리예요.
    - id: s-5022-08
      speaker: Neal
      english: Oh, now I see it!
      korean: 아, 이제 보이네요!

- id: d-5023
  level: A1
  topic: Hobbies
  title: What's the score?
  voices: { Ming: female, Roy: male }
  sentences:
    - id: s-5023-00
      speaker: Roy
      english: You're really good at ping-pong.
      korean: 너 탁구 진짜 잘 친다.
      notes:
        - phrase: good at
          meaning: ~을 잘하는
          explanation: 잘하는 분야 앞에는 at을 써요. 못하면 bad at이에요.
    - id: s-5023-01
      speaker: Ming
      english: Thanks. It's ten to one.
      korean: 고마워. 10 대 1이야.
      notes:
        - phrase: ten to one
          meaning: 10 대 1
          explanation: 점수의 '대'는 to로 읽어요.
    - id: s-5023-02
      speaker: Roy
      english: Can you play with your left hand?
      korean: 왼손으로 쳐 주면 안 돼?
    - id: s-5023-03
      speaker: Ming
      english: This is my left hand.
      korean: 이거 왼손인데.

- id: d-5024
  level: A1
  topic: Hobbies
  title: Looking at the moon
  voices: { Idris: male, Cleo: female }
  sentences:
    - id: s-5024-00
      speaker: Cleo
      english: Why are you outside? It's cold.
      korean: 왜 밖에 있어? 추운데.
    - id: s-5024-01
      speaker: Idris
      english: The sky is really clear tonight.
      korean: 오늘 밤 하늘이 정말 맑거든.
      notes:
        - phrase: clear
          meaning: (하늘이) 맑은
          explanation: 구름이 없는 하늘은 clean이 아니라 clear예요.
    - id: s-5024-02
      speaker: Idris
      english: Come and look in here.
      korean: 와서 여기 들여다봐.
    - id: s-5024-03
      speaker: Cleo
      english: I can't see anything.
      korean: 아무것도 안 보여.
    - id: s-5024-04
      speaker: Idris
      english: Close your other eye.
      korean: 반대쪽 눈을 감아.
    - id: s-5024-05
      speaker: Cleo
      english: Oh! Is that the moon?
      korean: 와! 저게 달이야?
    - id: s-5024-06
      speaker: Cleo
      english: It looks so close!
      korean: 엄청 가까워 보인다!
      notes:
        - phrase: close
          meaning: 가까운
          explanation: "'가까운'일 때는 끝을 '스'로, '닫다'일 때는 '즈'로 발음해요."
    - id: s-5024-07
      speaker: Idris
      english: You can see its mountains, too.
      korean: 달에 있는 산도 보여.
    - id: s-5024-08
      speaker: Cleo
      english: Wait here. I'm getting my coat.
      korean: 여기서 기다려. 외투 가져올게.

- id: d-5025
  level: A1
  topic: Hobbies
  title: Our castle in the sand
  voices: { Benny: male-2, Mom: female, Dad: male }
  sentences:
    - id: s-5025-00
      speaker: Benny
      english: Dad, can I help with the castle?
      korean: 아빠, 나도 모래성 만드는 거 도와도 돼?
      notes:
        - phrase: help with
          meaning: ~을 돕다
          explanation: 돕는 일 앞에는 with를 써요. 사람은 help 바로 뒤에 와요.
    - id: s-5025-01
      speaker: Dad
      english: Yes, but don't touch the tower.
      korean: 응, 근데 탑은 건드리지 마.
    - id: s-5025-02
      speaker: Benny
      english: Can I make a door?
      korean: 문 만들어도 돼?
    - id: s-5025-03
      speaker: Dad
      english: Not there. Go get some water.
      korean: 거긴 안 돼. 가서 물 좀 떠 와.
    - id: s-5025-04
      speaker: Mom
      english: Honey, whose castle is this?
      korean: 여보, 이거 누구 성이야?
      notes:
        - phrase: whose
          meaning: 누구의
          explanation: who's와 발음이 같지만 주인을 묻는 말이에요.
    - id: s-5025-05
      speaker: Dad
      english: It's Benny's, of course.
      korean: 당연히 베니 거지.
    - id: s-5025-06
      speaker: Mom
      english: Then give him a turn.
      korean: 그럼 애도 좀 하게 해 줘.
    - id: s-5025-07
      speaker: Benny
      english: Watch out! A big wave!
      korean: 조심해! 큰 파도다!
      notes:
        - phrase: Watch out
          meaning: 조심해
          explanation: 위험이 바로 닥칠 때 외치는 말이에요.
    - id: s-5025-08
      speaker: Dad
      english: No! My tower!
      korean: 안 돼! 내 탑!
    - id: s-5025-09
      speaker: Benny
      english: It's okay, Dad. We can make a new one.
      korean: 괜찮아, 아빠. 새로 만들면 돼.

- id: d-5026
  level: A1
  topic: Hobbies
  title: A word with five letters
  voices: { Ruth: female, Amos: male }
  sentences:
    - id: s-5026-00
      speaker: Ruth
      english: Can you help me with this word puzzle?
      korean: 이 낱말 퍼즐 좀 도와줄래?
    - id: s-5026-01
      speaker: Amos
      english: Sure. Read it to me.
      spoken: Sure. Reed it to me.
      korean: 그래. 읽어 줘 봐.
    - id: s-5026-02
      speaker: Ruth
      english: It's a yellow fruit.
      korean: 노란 과일이래.
    - id: s-5026-03
      speaker: Amos
      english: That's easy. Banana.
      korean: 쉽네. 바나나.
    - id: s-5026-04
      speaker: Ruth
      english: No, that doesn't fit.
      korean: 아니, 칸에 안 맞아.
      notes:
        - phrase: doesn't fit
          meaning: 안 맞다
          explanation: 크기나 길이가 맞지 않을 때 써요. 옷에도 그대로 써요.
    - id: s-5026-05
      speaker: Amos
      english: How many letters?
      korean: 몇 글자인데?
      notes:
        - phrase: letters
          meaning: 글자
          explanation: letter에는 편지 말고 알파벳 한 글자라는 뜻도 있어요.
    - id: s-5026-06
      speaker: Ruth
      english: Five. Oh, wait, it's in my tea!
      korean: 다섯 글자. 아, 잠깐, 내 차에 들어 있네!
    - id: s-5026-07
      speaker: Amos
      english: Lemon! You don't need me at all.
      korean: 레몬! 난 전혀 필요 없네.
      notes:
        - phrase: at all
          meaning: 전혀
          explanation: 부정문 끝에 붙여 강조해요. 이어서 '애롤'처럼 들려요.
    - id: s-5026-08
      speaker: Ruth
      english: Stay there. I have twenty more.
      korean: 거기 있어. 스무 개 더 남았어.

- id: d-5027
  level: A1
  topic: Hobbies
  title: The lake is not warm
  voices: { Sven: male, Tori: female }
  sentences:
    - id: s-5027-00
      speaker: Sven
      english: Jump in! The water is great.
      korean: 뛰어들어! 물 진짜 좋아.
    - id: s-5027-01
      speaker: Tori
      english: Do you swim here in winter, too?
      korean: 너 겨울에도 여기서 수영해?
    - id: s-5027-02
      speaker: Sven
      english: Yes, all year round. It's not cold.
      korean: 응, 1년 내내. 안 차가워.
      notes:
        - phrase: all year round
          meaning: 일 년 내내
          explanation: 계절을 가리지 않는다는 뜻이에요. round는 빼도 돼요.
    - id: s-5027-03
      speaker: Tori
      english: No, thanks. I can hold your towel.
      korean: 난 됐어. 수건은 들어 줄게.

- id: d-5028
  level: A1
  topic: Hobbies
  title: A bike ride by the river
  voices: { Alba: female, Wonho: male }
  sentences:
    - id: s-5028-00
      speaker: Alba
      english: It's a beautiful day for a ride.
      korean: 자전거 타기 딱 좋은 날이다.
    - id: s-5028-01
      speaker: Wonho
      english: Yes, but how far are we going?
      korean: 응, 근데 어디까지 가?
      notes:
        - phrase: how far
          meaning: 얼마나 멀리
          explanation: 거리는 how far, 걸리는 시간은 how long으로 물어요.
    - id: s-5028-02
      speaker: Alba
      english: To that big bridge.
      korean: 저 큰 다리까지.
    - id: s-5028-03
      speaker: Wonho
      english: It looks very small from here.
      korean: 여기선 아주 작아 보이는데.
    - id: s-5028-04
      speaker: Alba
      english: Are you tired already?
      korean: 벌써 힘들어?
    - id: s-5028-05
      speaker: Wonho
      english: My legs are okay, but this seat is hard.
      korean: 다리는 괜찮은데 안장이 딱딱해.
    - id: s-5028-06
      speaker: Alba
      english: Let's take a break under that tree.
      korean: 저 나무 밑에서 잠깐 쉬자.
      notes:
        - phrase: take a break
          meaning: 잠깐 쉬다
          explanation: 하던 일을 다시 이어 갈 생각으로 잠시 멈출 때 써요.
    - id: s-5028-07
      speaker: Wonho
      english: Yes, please. I need some water.
      korean: 응, 그러자. 물 좀 마셔야겠어.
    - id: s-5028-08
      speaker: Alba
      english: Then we can go slowly to the bridge.
      korean: 그러고 나서 다리까지 천천히 가면 돼.

- id: d-5029
  level: A1
  topic: Hobbies
  title: Touch your toes
  voices: { Teacher: male, Opal: female }
  sentences:
    - id: s-5029-00
      speaker: Teacher
      english: Welcome to yoga. Now touch your toes.
      korean: 요가 수업에 잘 오셨어요. 자, 발끝에 손을 대 보세요.
      notes:
        - phrase: toes
          meaning: 발가락
          explanation: 발가락은 finger라고 하지 않고 toe라는 단어를 따로 써요.
    - id: s-5029-01
      speaker: Opal
      english: I can only touch my knees.
      korean: 저는 무릎까지밖에 안 닿아요.
    - id: s-5029-02
      speaker: Teacher
      english: That's a good start. Take your time.
      korean: 시작이 좋네요. 천천히 하세요.
      notes:
        - phrase: Take your time
          meaning: 천천히 하세요
          explanation: 서두를 필요 없다고 안심시킬 때 써요.

- id: d-5030
  level: A1
  topic: Hobbies
  title: A song on the radio
  voices: { Jamal: male, Erika: female }
  sentences:
    - id: s-5030-00
      speaker: Jamal
      english: What are you listening to?
      korean: 뭐 듣고 있어?
      notes:
        - phrase: listening to
          meaning: ~을 듣는
          explanation: listen은 to와 짝이라 질문 끝에서도 to를 빼지 않아요.
    - id: s-5030-01
      speaker: Erika
      english: Old jazz. I listen to it every night.
      korean: 옛날 재즈. 밤마다 들어.
    - id: s-5030-02
      speaker: Jamal
      english: I don't know much about jazz.
      korean: 난 재즈는 잘 몰라.
      notes:
        - phrase: don't know much about
          meaning: ~은 잘 모르다
          explanation: 어떤 분야를 잘 모를 때는 well이 아니라 much를 써요.
    - id: s-5030-03
      speaker: Erika
      english: Here, try this song.
      korean: 자, 이 곡 들어 봐.
    - id: s-5030-04
      speaker: Jamal
      english: When does the singer start?
      korean: 노래는 언제 나와?
    - id: s-5030-05
      speaker: Erika
      english: There's no singer. Listen to the piano.
      korean: 노래는 없어. 피아노를 들어 봐.
    - id: s-5030-06
      speaker: Jamal
      english: Oh, it sounds like rain.
      korean: 오, 빗소리 같다.
    - id: s-5030-07
      speaker: Erika
      english: Yes! That's why I love it.
      korean: 맞아! 그래서 좋아하는 거야.
    - id: s-5030-08
      speaker: Jamal
      english: Can you turn it up?
      korean: 소리 좀 키워 줄래?
      notes:
        - phrase: turn it up
          meaning: 소리를 키우다
          explanation: 줄일 때는 turn it down이라고 해요.

- id: d-5031
  level: A1
  topic: Hobbies
  title: Is the court free?
  voices: { Nadine: female, Cal: male }
  sentences:
    - id: s-5031-00
      speaker: Nadine
      english: Excuse me, are you using this basket?
      korean: 저기요, 이 골대 쓰고 계세요?
    - id: s-5031-01
      speaker: Cal
      english: Yes, but we can share.
      korean: 네, 근데 같이 써도 돼요.
    - id: s-5031-02
      speaker: Nadine
      english: Thanks. Do you play here a lot?
      korean: 고마워요. 여기서 자주 하세요?
      notes:
        - phrase: a lot
          meaning: 자주, 많이
          explanation: 동사 뒤에 쓰면 often과 비슷한 뜻이에요.
    - id: s-5031-03
      speaker: Cal
      english: Every day after work.
      korean: 퇴근하고 매일요.
      notes:
        - phrase: after work
          meaning: 퇴근 후에
          explanation: work 앞에 the나 my를 넣지 않아요.
    - id: s-5031-04
      speaker: Nadine
      english: Do you want to play a game?
      korean: 한 게임 하실래요?
    - id: s-5031-05
      speaker: Cal
      english: Okay, but I'm very tall.
      korean: 좋아요, 근데 제가 키가 많이 커서요.
    - id: s-5031-06
      speaker: Nadine
      english: And I'm very fast.
      korean: 저는 많이 빠르고요.
    - id: s-5031-07
      speaker: Cal
      english: All right. First to ten wins.
      korean: 좋아요. 10점 먼저 내면 이기는 거예요.
      notes:
        - phrase: First to ten
          meaning: 십 점 먼저 내기
          explanation: 몇 점 내기인지 정할 때 숫자만 바꿔 써요.
    - id: s-5031-08
      speaker: Nadine
      english: Good. You can have the ball first.
      korean: 좋아요. 공은 먼저 가지세요.

- id: d-5032
  level: A1
  topic: Hobbies
  title: A city made of blocks
  voices: { Vera: female, Pete: male }
  sentences:
    - id: s-5032-00
      speaker: Vera
      english: What a big toy city! Is it your son's?
      korean: 장난감 도시가 엄청 크네요! 아드님 거예요?
    - id: s-5032-01
      speaker: Pete
      english: No, it's mine. I build at night.
      korean: 아니요, 제 거예요. 밤에 조립해요.
      notes:
        - phrase: build
          meaning: 조립하다, 만들다
          explanation: 건물뿐 아니라 블록이나 모형을 맞출 때도 써요.
    - id: s-5032-02
      speaker: Vera
      english: Can he play with it?
      korean: 아드님이 갖고 놀아도 돼요?
    - id: s-5032-03
      speaker: Pete
      english: He can look at it.
      korean: 보는 건 돼요.

- id: d-5033
  level: A1
  topic: Hobbies
  title: Painting Dad's nails
  voices: { Kiki: female, Dad: male }
  sentences:
    - id: s-5033-00
      speaker: Kiki
      english: Dad, I need to practice. Give me your hand.
      korean: 아빠, 나 연습해야 돼. 손 줘 봐.
    - id: s-5033-01
      speaker: Dad
      english: Practice what?
      korean: 뭘 연습하는데?
    - id: s-5033-02
      speaker: Kiki
      english: Painting nails. Pick a color.
      korean: 매니큐어 칠하기. 색 골라.
      notes:
        - phrase: Painting nails
          meaning: 매니큐어 칠하기
          explanation: 손톱에 바르는 것도 paint예요. 바르는 제품은 nail polish라고 해요.
    - id: s-5033-03
      speaker: Dad
      english: Do you have anything dark?
      korean: 어두운색은 없니?
    - id: s-5033-04
      speaker: Kiki
      english: No, just pink and orange.
      korean: 없어, 분홍이랑 주황뿐이야.
    - id: s-5033-05
      speaker: Dad
      english: Orange, then.
      korean: 그럼 주황.
    - id: s-5033-06
      speaker: Kiki
      english: Hold still. I'm making a little star.
      korean: 가만히 있어. 작은 별 그리는 중이야.
      notes:
        - phrase: Hold still
          meaning: 가만히 있어
          explanation: 이때 still은 '아직'이 아니라 '움직이지 않는'이에요.
    - id: s-5033-07
      speaker: Dad
      english: Hey, that's pretty good!
      korean: 오, 꽤 잘하는데!
      notes:
        - phrase: pretty good
          meaning: 꽤 잘하는
          explanation: 형용사 앞의 pretty는 '예쁜'이 아니라 '꽤'라는 뜻이에요.
    - id: s-5033-08
      speaker: Kiki
      english: Thanks. Now give me your other hand.
      korean: 고마워. 이제 다른 쪽 손 줘.

- id: d-5034
  level: A1
  topic: Hobbies
  title: Throwing darts
  voices: { Lev: male, Connie: female }
  sentences:
    - id: s-5034-00
      speaker: Lev
      english: Do you play darts?
      korean: 다트 할 줄 알아?
    - id: s-5034-01
      speaker: Connie
      english: No. Is it hard?
      korean: 아니. 어려워?
    - id: s-5034-02
      speaker: Lev
      english: Stand behind this line and throw.
      korean: 이 선 뒤에 서서 던져.
    - id: s-5034-03
      speaker: Connie
      english: Oh, it's in the wall.
      korean: 어, 벽에 꽂혔네.
    - id: s-5034-04
      speaker: Lev
      english: That's okay. Try again, but not so hard.
      korean: 괜찮아. 다시 해 봐, 너무 세게 말고.
      notes:
        - phrase: not so hard
          meaning: 너무 세지 않게
          explanation: hard는 '어려운' 말고 '세게'라는 뜻으로도 써요.
    - id: s-5034-05
      speaker: Connie
      english: How about that one?
      korean: 이번 건 어때?
    - id: s-5034-06
      speaker: Lev
      english: So close! It's almost in the center.
      korean: 아깝다! 거의 한가운데야.
      notes:
        - phrase: So close
          meaning: 아깝다
          explanation: 조금 모자라 놓쳤을 때의 '아깝다'는 이렇게 말해요.
    - id: s-5034-07
      speaker: Connie
      english: Give me three more. I like this game.
      korean: 세 개 더 줘. 이 게임 마음에 든다.
