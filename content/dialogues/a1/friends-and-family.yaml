- id: d-4600
  level: A1
  topic: Friends & Family
  title: The man with the long hair
  voices: { Tess: female, Minho: male }
  sentences:
    - id: s-4600-00
      speaker: Tess
      english: Who's the man in this picture?
      korean: 이 사진 속 남자는 누구야?
    - id: s-4600-01
      speaker: Minho
      english: With the long hair? That's my dad.
      korean: 머리 긴 사람? 우리 아빠야.
      notes:
        - phrase: my dad
          meaning: 우리 아빠
          explanation: 한국어로는 '우리 아빠'지만 영어로는 보통 my를 써요.
    - id: s-4600-02
      speaker: Tess
      english: No way! Your dad has no hair.
      korean: 말도 안 돼! 너희 아빠 머리카락 없으시잖아.
      notes:
        - phrase: No way
          meaning: 말도 안 돼
          explanation: 믿기 힘든 말을 들었을 때 친한 사이에서 써요.
    - id: s-4600-03
      speaker: Minho
      english: Well, he's only twenty here.
      korean: 뭐, 이때는 겨우 스무 살이셨으니까.
    - id: s-4600-04
      speaker: Tess
      english: And the girl next to him?
      korean: 그럼 옆에 있는 여자는?
      notes:
        - phrase: next to
          meaning: ~ 옆에
          explanation: t가 겹치면 한 번만 소리 내서 '넥스투'처럼 들려요.
    - id: s-4600-05
      speaker: Tess
      english: Is that your mom?
      korean: 너희 엄마셔?
    - id: s-4600-06
      speaker: Minho
      english: Yes, that's their first date.
      korean: 응, 두 분 첫 데이트 때야.
    - id: s-4600-07
      speaker: Tess
      english: They look so happy. Do you have more?
      korean: 정말 행복해 보이신다. 사진 더 있어?
    - id: s-4600-08
      speaker: Minho
      english: Lots. Let me get the box.
      korean: 많아. 상자 가져올게.

- id: d-4601
  level: A1
  topic: Friends & Family
  title: At the door after dinner
  voices: { Mom: female, Eli: male }
  sentences:
    - id: s-4601-00
      speaker: Mom
      english: It's late, so drive safe.
      korean: 늦었으니까 운전 조심해.
      notes:
        - phrase: drive safe
          meaning: 운전 조심해
          explanation: 차를 몰고 떠나는 사람에게 하는 인사예요. '조심히 가'와 쓰임이 같아요.
    - id: s-4601-01
      speaker: Eli
      english: I always do. Love you, Mom.
      korean: 늘 조심하잖아요. 사랑해요, 엄마.

- id: d-4602
  level: A1
  topic: Friends & Family
  title: Holding my new niece
  voices: { Rosa: female, Diego: male }
  sentences:
    - id: s-4602-00
      speaker: Rosa
      english: Come in. She's awake now.
      korean: 들어와. 아기 지금 깼어.
    - id: s-4602-01
      speaker: Diego
      english: Oh, she's so small!
      korean: 와, 진짜 작다!
    - id: s-4602-02
      speaker: Rosa
      english: Do you want to hold her?
      korean: 한번 안아 볼래?
      notes:
        - phrase: hold her
          meaning: (아기를) 안다
          explanation: 아기를 팔에 안고 있는 건 hold예요. hug는 껴안는 포옹을 말해요.
    - id: s-4602-03
      speaker: Diego
      english: Can I? I'm a little scared.
      korean: 그래도 돼? 좀 겁나는데.
    - id: s-4602-04
      speaker: Rosa
      english: Put one hand under her head.
      korean: 한 손으로 머리를 받쳐.
    - id: s-4602-05
      speaker: Diego
      english: Like this?
      korean: 이렇게?
      notes:
        - phrase: Like this
          meaning: 이렇게
          explanation: 동작을 해 보이면서 맞는지 확인할 때 끝을 올려 말해요.
    - id: s-4602-06
      speaker: Rosa
      english: Yes. Look, she has your nose.
      korean: 응. 봐, 코가 널 닮았어.
      notes:
        - phrase: has your nose
          meaning: 코가 너를 닮다
          explanation: 특정 부위가 닮았다고 할 때 have를 써요. eyes, smile로 바꿔도 돼요.
    - id: s-4602-07
      speaker: Diego
      english: Oh, no. I'm sorry, baby.
      korean: 이런. 아가야, 미안해.
    - id: s-4602-08
      speaker: Diego
      english: I'm your uncle, and I love you.
      korean: 내가 네 삼촌이야. 사랑해.
    - id: s-4602-09
      speaker: Rosa
      english: Stay there. Let me take a picture.
      korean: 그대로 있어. 사진 찍어 줄게.

- id: d-4603
  level: A1
  topic: Friends & Family
  title: Talking to the wrong twin
  voices: { Hana: female, Mark: male }
  sentences:
    - id: s-4603-00
      speaker: Hana
      english: Hey, Matt! You still have my book.
      korean: 야, 맷! 내 책 아직 너한테 있지?
    - id: s-4603-01
      speaker: Mark
      english: I'm not Matt. I'm his brother.
      korean: 저 맷 아니에요. 맷 형이에요.
    - id: s-4603-02
      speaker: Hana
      english: Really? You look just like him!
      korean: 정말요? 완전 똑같이 생기셨네요!
      notes:
        - phrase: look just like
          meaning: ~와 꼭 닮다
          explanation: look like는 외모가 닮았다는 뜻이고, just를 넣으면 '똑 닮았다'가 돼요.
    - id: s-4603-03
      speaker: Mark
      english: We're twins. I get that a lot.
      korean: 쌍둥이거든요. 그런 말 많이 들어요.
      notes:
        - phrase: I get that a lot
          meaning: 그런 말 많이 들어요
          explanation: 자주 듣는 오해나 칭찬에 답할 때 통째로 쓰는 말이에요.

- id: d-4604
  level: A1
  topic: Friends & Family
  title: Grandma says eat more
  voices: { Grandma: female, Jun: male }
  sentences:
    - id: s-4604-00
      speaker: Grandma
      english: Have some more rice, Jun.
      korean: 준아, 밥 좀 더 먹어라.
      notes:
        - phrase: Have some more
          meaning: 좀 더 먹어
          explanation: 음식을 권할 때는 eat보다 have가 부드럽게 들려요.
    - id: s-4604-01
      speaker: Jun
      english: No, thanks, Grandma. I'm full.
      korean: 괜찮아요, 할머니. 배불러요.
      notes:
        - phrase: I'm full
          meaning: 배불러요
          explanation: 배가 가득 찼다는 뜻이에요. 주어는 my stomach가 아니라 I로 해요.
    - id: s-4604-02
      speaker: Grandma
      english: But you're so thin!
      korean: 이렇게 말랐는데!
    - id: s-4604-03
      speaker: Jun
      english: This is my third bowl.
      korean: 이게 세 그릇째예요.
    - id: s-4604-04
      speaker: Grandma
      english: Don't you like my food?
      korean: 할머니 음식이 맛이 없니?
    - id: s-4604-05
      speaker: Jun
      english: I love it. You're the best cook.
      korean: 진짜 맛있죠. 할머니 솜씨가 최고예요.
      notes:
        - phrase: cook
          meaning: 요리하는 사람
          explanation: 사람은 cook이고, cooker는 밥솥 같은 조리 기구예요.
    - id: s-4604-06
      speaker: Grandma
      english: Then have a little fish.
      korean: 그럼 생선 조금만 먹어.
    - id: s-4604-07
      speaker: Jun
      english: Okay, but just a little.
      korean: 네, 진짜 조금만요.
    - id: s-4604-08
      speaker: Grandma
      english: Good boy. You can take the rest home.
      korean: 아이고, 착하다. 남은 건 집에 가져가렴.

- id: d-4605
  level: A1
  topic: Friends & Family
  title: A surprise for Mom
  voices: { Lily: female, Dad: male, Ben: male-2 }
  sentences:
    - id: s-4605-00
      speaker: Lily
      english: Mom gets home at six.
      korean: 엄마 여섯 시에 집에 오셔.
      notes:
        - phrase: gets home
          meaning: 집에 도착하다
          explanation: home 앞에는 to를 붙이지 않아요. go home, come home도 마찬가지예요.
    - id: s-4605-01
      speaker: Lily
      english: We only have twenty minutes!
      korean: 20분밖에 안 남았어!
    - id: s-4605-02
      speaker: Dad
      english: Don't worry. Dinner is almost ready.
      korean: 걱정 마. 저녁은 거의 다 됐어.
      notes:
        - phrase: almost ready
          meaning: 거의 다 된
          explanation: 음식에도, 외출 준비 중인 사람에게도 쓸 수 있어요.
    - id: s-4605-03
      speaker: Lily
      english: Good. Ben, where's the cake?
      korean: 좋아요. 벤, 케이크는 어디 있어?
    - id: s-4605-04
      speaker: Ben
      english: It's in my room.
      korean: 내 방에 있어.
    - id: s-4605-05
      speaker: Lily
      english: Why is it in your room?
      korean: 그게 왜 네 방에 있어?
    - id: s-4605-06
      speaker: Ben
      english: Because Mom never goes in there.
      korean: 엄마가 거긴 절대 안 들어오시니까.
    - id: s-4605-07
      speaker: Dad
      english: That's true. Go get it.
      korean: 그건 그렇지. 가서 가져와.
      notes:
        - phrase: Go get it
          meaning: 가서 가져와
          explanation: 미국 구어에서는 go and get의 and를 흔히 빼고 말해요.
    - id: s-4605-08
      speaker: Ben
      english: Here it is. It's chocolate.
      korean: 여기 있어요. 초콜릿 케이크예요.
    - id: s-4605-09
      speaker: Lily
      english: Wait, there's a hole in it.
      korean: 잠깐, 구멍이 나 있잖아.
    - id: s-4605-10
      speaker: Ben
      english: It's a very small hole.
      korean: 아주 작은 구멍이야.
    - id: s-4605-11
      speaker: Lily
      english: Ben! There's chocolate on your finger!
      korean: 벤! 너 손가락에 초콜릿 묻었어!
    - id: s-4605-12
      speaker: Dad
      english: Stop it, you two.
      korean: 둘 다 그만해.
      notes:
        - phrase: you two
          meaning: 너희 둘
          explanation: 두 사람을 한꺼번에 부를 때 문장 끝에 붙여요.
    - id: s-4605-13
      speaker: Dad
      english: Just put a strawberry on it.
      korean: 그냥 그 위에 딸기 하나 올려.
    - id: s-4605-14
      speaker: Ben
      english: How many candles do we need?
      korean: 초는 몇 개 필요해요?
    - id: s-4605-15
      speaker: Dad
      english: She's fifty today, so five.
      korean: 오늘 쉰이 되니까 다섯 개.
    - id: s-4605-16
      speaker: Lily
      english: Dad, do you have the card?
      korean: 아빠, 카드 갖고 계세요?
    - id: s-4605-17
      speaker: Dad
      english: Yes, it's with the flowers.
      korean: 응, 꽃이랑 같이 뒀어.
    - id: s-4605-18
      speaker: Lily
      english: And where are the flowers?
      korean: 꽃은 어디 있는데요?
    - id: s-4605-19
      speaker: Dad
      english: They're in the back of the car.
      korean: 차 뒷자리에 있지.
      notes:
        - phrase: in the back
          meaning: 뒤쪽에
          explanation: 차나 방처럼 한 공간 안의 뒤쪽을 말해요. 차 바깥의 뒤는 behind예요.
    - id: s-4605-20
      speaker: Ben
      english: But Mom has the car today.
      korean: 근데 오늘 차는 엄마가 가져가셨잖아요.
    - id: s-4605-21
      speaker: Dad
      english: Oh, no. You're right.
      korean: 이런. 그러네.
      notes:
        - phrase: You're right
          meaning: 네 말이 맞아
          explanation: 상대 말이 옳다고 인정할 때는 사람을 주어로 말해요.
    - id: s-4605-22
      speaker: Lily
      english: So she knows everything!
      korean: 그럼 엄마가 다 아시겠네요!
    - id: s-4605-23
      speaker: Dad
      english: Maybe not. She never looks back there.
      korean: 아닐 수도 있어. 뒤쪽은 통 안 보거든.
      notes:
        - phrase: Maybe not
          meaning: 아닐 수도 있어
          explanation: 앞말을 되풀이하지 않고 not 하나로 부정하는 방법이에요.
    - id: s-4605-24
      speaker: Ben
      english: Listen! I hear the car.
      korean: 들어 봐요! 차 소리 나요.
    - id: s-4605-25
      speaker: Lily
      english: She's early! Turn off the lights!
      korean: 일찍 오셨어! 불 꺼!
      notes:
        - phrase: Turn off
          meaning: 끄다
          explanation: 두 단어를 이어서 '터노프'처럼 말해요. 켜는 건 turn on이에요.
    - id: s-4605-26
      speaker: Dad
      english: Everyone, get behind the sofa.
      korean: 다들 소파 뒤로 숨어.
    - id: s-4605-27
      speaker: Ben
      english: Dad, you're on my foot.
      korean: 아빠, 제 발 밟고 계세요.
    - id: s-4605-28
      speaker: Lily
      english: Wait, I have a text from Mom.
      korean: 잠깐만요, 엄마한테 문자 왔어요.
      notes:
        - phrase: a text
          meaning: 문자 한 통
          explanation: 문자 메시지는 text라고 해요. letter는 종이 편지예요.
    - id: s-4605-29
      speaker: Dad
      english: What does it say?
      korean: 뭐라고 왔는데?
      notes:
        - phrase: say
          meaning: ~라고 쓰여 있다
          explanation: 문자나 표지판에 적힌 내용을 말할 때도 say를 써요.
    - id: s-4605-30
      speaker: Lily
      english: She loves the flowers.
      korean: 꽃이 정말 마음에 드신대요.
    - id: s-4605-31
      speaker: Lily
      english: And she can wait outside for five minutes.
      korean: 그리고 밖에서 5분 기다려 주실 수 있대요.
    - id: s-4605-32
      speaker: Dad
      english: That's your mom. Light the candles, Ben.
      korean: 역시 너희 엄마다. 벤, 초에 불 붙여.

- id: d-4606
  level: A1
  topic: Friends & Family
  title: Is that my sweater?
  voices: { Owen: male, Kate: female }
  sentences:
    - id: s-4606-00
      speaker: Owen
      english: Hey, is that my sweater?
      korean: 야, 그거 내 스웨터야?
    - id: s-4606-01
      speaker: Kate
      english: No, it's mine.
      korean: 아니, 내 거야.
      notes:
        - phrase: mine
          meaning: 내 것
          explanation: my sweater를 한 단어로 줄인 말이라 뒤에 명사가 오지 않아요.
    - id: s-4606-02
      speaker: Owen
      english: It's too big for you.
      korean: 너한테 너무 크잖아.
    - id: s-4606-03
      speaker: Kate
      english: I like big sweaters.
      korean: 난 큰 스웨터가 좋아.
    - id: s-4606-04
      speaker: Owen
      english: My name is on the back!
      korean: 등에 내 이름이 있거든!
    - id: s-4606-05
      speaker: Kate
      english: Okay, fine. Can I wear it today?
      korean: 알았어, 알았어. 오늘만 입으면 안 돼?
    - id: s-4606-06
      speaker: Owen
      english: No, take it off. I have a date.
      korean: 안 돼, 벗어. 나 데이트 있어.
      notes:
        - phrase: take it off
          meaning: (그걸) 벗다
          explanation: 옷, 신발, 모자에 다 써요. 이어서 '테이키러프'처럼 들려요.
    - id: s-4606-07
      speaker: Kate
      english: A date? Does Mom know?
      korean: 데이트? 엄마도 아셔?
    - id: s-4606-08
      speaker: Owen
      english: You know what? Keep the sweater.
      korean: 있잖아, 그 스웨터 그냥 너 가져.
      notes:
        - phrase: You know what
          meaning: 있잖아
          explanation: 마음을 바꾸거나 새 얘기를 꺼낼 때 앞에 붙여요. 대답을 바라는 질문이 아니에요.

- id: d-4607
  level: A1
  topic: Friends & Family
  title: Ask your mother
  voices: { Mia: female, Dad: male }
  sentences:
    - id: s-4607-00
      speaker: Mia
      english: Dad, can I sleep over at Amy's?
      korean: 아빠, 에이미네서 자고 와도 돼요?
      notes:
        - phrase: sleep over
          meaning: 남의 집에서 자고 오다
          explanation: 아이들이 친구 집에서 하룻밤 노는 걸 말해요. 늦잠을 뜻하는 oversleep과 달라요.
    - id: s-4607-01
      speaker: Dad
      english: Go ask your mother.
      korean: 엄마한테 가서 물어봐.
    - id: s-4607-02
      speaker: Mia
      english: She says it's up to you.
      korean: 엄마는 아빠가 정하래요.
      notes:
        - phrase: up to you
          meaning: 네가 정하기 나름인
          explanation: 결정을 상대에게 맡길 때 써요.
    - id: s-4607-03
      speaker: Dad
      english: Really? That's new. Okay, then!
      korean: 정말? 웬일이래. 그럼 그래라!

- id: d-4608
  level: A1
  topic: Friends & Family
  title: Can Leo come out?
  voices: { Zoe: female, Mr. Park: male }
  sentences:
    - id: s-4608-00
      speaker: Zoe
      english: Hi, Mr. Park. Is Leo home?
      korean: 아저씨, 안녕하세요. 리오 집에 있어요?
    - id: s-4608-01
      speaker: Mr. Park
      english: Yes, he's in his room.
      korean: 응, 자기 방에 있단다.
    - id: s-4608-02
      speaker: Zoe
      english: Can he come out and play?
      korean: 나와서 놀아도 돼요?
      notes:
        - phrase: play
          meaning: 놀다
          explanation: 아이들이 노는 건 play예요. 어른이 친구와 노는 건 hang out이라고 해요.
    - id: s-4608-03
      speaker: Mr. Park
      english: Not right now. He's cleaning it.
      korean: 지금은 안 돼. 방 청소 중이거든.
      notes:
        - phrase: Not right now
          meaning: 지금은 안 돼
          explanation: 나중에는 된다는 여지를 남겨서 No보다 부드러워요.
    - id: s-4608-04
      speaker: Zoe
      english: I can wait here.
      korean: 여기서 기다릴게요.
    - id: s-4608-05
      speaker: Mr. Park
      english: It's a very messy room, Zoe.
      korean: 조이야, 방이 아주 지저분하단다.
    - id: s-4608-06
      speaker: Zoe
      english: Can I help him? I'm fast.
      korean: 제가 도와줘도 돼요? 저 손 빨라요.
    - id: s-4608-07
      speaker: Mr. Park
      english: You're a good friend. Come on in.
      korean: 좋은 친구구나. 어서 들어오렴.
      notes:
        - phrase: Come on in
          meaning: 어서 들어와
          explanation: Come in에 on을 넣으면 더 반갑게 맞는 느낌이 나요.

- id: d-4609
  level: A1
  topic: Friends & Family
  title: An only child
  voices: { Priya: female, Sean: male }
  sentences:
    - id: s-4609-00
      speaker: Priya
      english: Do you have any brothers or sisters?
      korean: 형제자매 있어요?
    - id: s-4609-01
      speaker: Sean
      english: No, I'm an only child.
      korean: 아니요, 외동이에요.
      notes:
        - phrase: an only child
          meaning: 외동
          explanation: 아들이든 딸이든 똑같이 써요. only가 모음으로 시작해서 an이 붙어요.
    - id: s-4609-02
      speaker: Priya
      english: Lucky you! I have four brothers.
      korean: 좋겠어요! 저는 남자 형제만 넷이에요.
      notes:
        - phrase: Lucky you
          meaning: 좋겠다
          explanation: 가볍게 부러워할 때는 I envy you보다 이 말이 자연스러워요.
    - id: s-4609-03
      speaker: Sean
      english: Four? Are they older or younger?
      korean: 넷이요? 오빠예요, 동생이에요?
    - id: s-4609-04
      speaker: Priya
      english: All older. I'm the baby.
      korean: 다 오빠예요. 제가 막내고요.
      notes:
        - phrase: the baby
          meaning: 막내
          explanation: 어른이 돼도 집안의 막내는 the baby라고 불러요.
    - id: s-4609-05
      speaker: Sean
      english: That sounds fun. My house is so quiet.
      korean: 재밌겠네요. 우리 집은 너무 조용해요.
    - id: s-4609-06
      speaker: Priya
      english: Our house is never quiet.
      korean: 우리 집은 조용할 날이 없어요.
    - id: s-4609-07
      speaker: Priya
      english: Come to dinner on Sunday and see.
      korean: 일요일에 저녁 먹으러 와서 한번 보세요.
    - id: s-4609-08
      speaker: Sean
      english: I'd love to!
      korean: 좋죠!

- id: d-4610
  level: A1
  topic: Friends & Family
  title: One more story
  voices: { Dad: male, Nora: female }
  sentences:
    - id: s-4610-00
      speaker: Dad
      english: Okay, Nora. It's time for bed.
      korean: 자, 노라야. 잘 시간이야.
      notes:
        - phrase: time for bed
          meaning: 잘 시간
          explanation: time for 뒤에는 명사가 와요. time for lunch처럼 바꿔 쓸 수 있어요.
    - id: s-4610-01
      speaker: Nora
      english: But I'm not sleepy.
      korean: 근데 나 안 졸려.
    - id: s-4610-02
      speaker: Dad
      english: It's nine o'clock. Close your eyes.
      korean: 아홉 시야. 눈 감아.
    - id: s-4610-03
      speaker: Nora
      english: One more story, please?
      korean: 이야기 하나만 더, 응?
      notes:
        - phrase: One more
          meaning: 하나 더
          explanation: 한국어와 달리 숫자, more, 명사 순서로 말해요.
    - id: s-4610-04
      speaker: Dad
      english: All right. A very short one.
      korean: 알았어. 아주 짧은 걸로.
    - id: s-4610-05
      speaker: Dad
      english: A little bear lives by a river.
      korean: 아기 곰 한 마리가 강가에 살아요.
    - id: s-4610-06
      speaker: Nora
      english: What's her name?
      korean: 이름이 뭐야?
    - id: s-4610-07
      speaker: Dad
      english: Her name is Nora.
      korean: 이름은 노라야.
    - id: s-4610-08
      speaker: Nora
      english: Like me! Does she have a daddy?
      korean: 나랑 똑같네! 걔도 아빠 있어?
    - id: s-4610-09
      speaker: Dad
      english: Yes, and he's very, very tired.
      korean: 응, 그 아빠는 아주아주 피곤하대.
    - id: s-4610-10
      speaker: Dad
      english: So she goes to sleep. The end.
      korean: 그래서 아기 곰은 잠이 들어요. 끝.
      notes:
        - phrase: goes to sleep
          meaning: 잠들다
          explanation: go to bed는 잠자리에 눕는 것, go to sleep은 잠이 드는 것에 초점이 있어요.
    - id: s-4610-11
      speaker: Nora
      english: That's not a good story.
      korean: 그 이야기 재미없어.
    - id: s-4610-12
      speaker: Dad
      english: Then you tell me one.
      korean: 그럼 네가 하나 해 줘.
    - id: s-4610-13
      speaker: Nora
      english: Okay. Lie down here.
      korean: 좋아. 여기 누워.
      notes:
        - phrase: Lie down
          meaning: 눕다
          explanation: 이때 lie는 '거짓말하다'와 소리만 같은 다른 동사예요.
    - id: s-4610-14
      speaker: Nora
      english: A big bear goes to the moon.
      korean: 커다란 곰이 달나라에 가요.
    - id: s-4610-15
      speaker: Nora
      english: He meets a rabbit there.
      korean: 거기서 토끼를 만나요.
    - id: s-4610-16
      speaker: Nora
      english: Daddy? Are you listening?
      korean: 아빠? 듣고 있어?
    - id: s-4610-17
      speaker: Dad
      english: Yes, the moon. Very nice.
      korean: 응, 달나라. 아주 좋네.
    - id: s-4610-18
      speaker: Nora
      english: Good night, Daddy. Sweet dreams.
      korean: 잘 자, 아빠. 좋은 꿈 꿔.
      notes:
        - phrase: Sweet dreams
          meaning: 좋은 꿈 꿔
          explanation: 가족이나 연인에게 하는 밤 인사예요. 늘 복수형으로 말해요.

- id: d-4611
  level: A1
  topic: Friends & Family
  title: Almost there
  voices: { Yuna: female, Carl: male }
  sentences:
    - id: s-4611-00
      speaker: Yuna
      english: Carl, where are you?
      korean: 칼, 너 어디야?
    - id: s-4611-01
      speaker: Carl
      english: I'm on my way!
      korean: 가는 중이야!
      notes:
        - phrase: on my way
          meaning: 가는 중인
          explanation: 이미 출발해서 이동하고 있다는 뜻이에요. 문자에서는 omw로 줄여요.
    - id: s-4611-02
      speaker: Yuna
      english: We're all here at the park.
      korean: 우리 다 공원에 와 있어.
    - id: s-4611-03
      speaker: Carl
      english: I know. I'm almost there.
      korean: 알아. 거의 다 왔어.
      notes:
        - phrase: almost there
          meaning: 거의 다 온
          explanation: 한국어는 '왔다'고 하지만 영어는 목적지를 there로 가리켜요.
    - id: s-4611-04
      speaker: Yuna
      english: Why is it so quiet?
      korean: 근데 왜 이렇게 조용해?
    - id: s-4611-05
      speaker: Carl
      english: It's a very quiet street.
      korean: 길이 아주 조용해서 그래.
    - id: s-4611-06
      speaker: Yuna
      english: Is that your cat? I can hear her.
      korean: 그거 너희 고양이야? 소리 다 들려.
    - id: s-4611-07
      speaker: Carl
      english: Okay, I'm still in bed.
      korean: 그래, 나 아직 누워 있어.
      notes:
        - phrase: in bed
          meaning: 잠자리에 누워 있는
          explanation: 이불 속에 있다는 뜻일 때는 bed 앞에 the를 붙이지 않아요.
    - id: s-4611-08
      speaker: Yuna
      english: Get up! And you're buying lunch.
      korean: 일어나! 그리고 점심은 네가 사.

- id: d-4612
  level: A1
  topic: Friends & Family
  title: A missing tooth
  voices: { Theo: male, Aunt May: female }
  sentences:
    - id: s-4612-00
      speaker: Theo
      english: Aunt May, look at my mouth!
      korean: 메이 이모, 내 입 좀 봐요!
    - id: s-4612-01
      speaker: Aunt May
      english: Oh, my! Where's your tooth?
      korean: 어머나! 이가 어디 갔니?
      notes:
        - phrase: Oh, my
          meaning: 어머나
          explanation: 놀랐을 때 쓰는 순한 감탄사예요. Oh, my God보다 점잖게 들려요.
    - id: s-4612-02
      speaker: Theo
      english: It's in my pocket. Want to see?
      korean: 주머니에 있어요. 볼래요?
      notes:
        - phrase: Want to see
          meaning: 볼래?
          explanation: 편한 사이에서는 앞의 Do you를 빼고 '워너 씨'처럼 말해요.
    - id: s-4612-03
      speaker: Aunt May
      english: Maybe after lunch, honey.
      korean: 점심 먹고 나서 보자, 얘야.

- id: d-4613
  level: A1
  topic: Friends & Family
  title: What day is it today?
  voices: { Grace: female, Tom: male }
  sentences:
    - id: s-4613-00
      speaker: Grace
      english: Honey, what day is it today?
      korean: 여보, 오늘 무슨 날이게?
      notes:
        - phrase: Honey
          meaning: 여보, 자기야
          explanation: 배우자나 연인뿐 아니라 자녀를 부를 때도 써요.
    - id: s-4613-01
      speaker: Tom
      english: It's Tuesday. Why?
      korean: 화요일이지. 왜?
    - id: s-4613-02
      speaker: Grace
      english: Is that all?
      korean: 그게 다야?
    - id: s-4613-03
      speaker: Tom
      english: Oh, it's trash day!
      korean: 아, 쓰레기 버리는 날이다!
      notes:
        - phrase: trash day
          meaning: 쓰레기 수거일
          explanation: 미국 주택가에서는 정해진 요일에 쓰레기통을 집 앞에 내놓아요.
    - id: s-4613-04
      speaker: Grace
      english: Tom, it's May tenth.
      korean: 톰, 오늘 5월 10일이야.
    - id: s-4613-05
      speaker: Tom
      english: I know. Look under your plate.
      korean: 알지. 접시 밑을 봐.
    - id: s-4613-06
      speaker: Grace
      english: Two concert tickets! You remembered!
      korean: 콘서트 표 두 장이네! 기억하고 있었구나!
    - id: s-4613-07
      speaker: Tom
      english: Of course. Happy anniversary.
      korean: 당연하지. 결혼기념일 축하해.
      notes:
        - phrase: Happy anniversary
          meaning: 기념일 축하해
          explanation: 해마다 돌아오는 날에는 Congratulations 대신 Happy를 붙여요.
    - id: s-4613-08
      speaker: Grace
      english: Thank you. I have something for you, too.
      korean: 고마워. 나도 줄 게 있어.

- id: d-4614
  level: A1
  topic: Friends & Family
  title: Be honest about my hair
  voices: { Andre: male, Bora: female }
  sentences:
    - id: s-4614-00
      speaker: Andre
      english: Do you like my new hair? Be honest.
      korean: 내 새 머리 괜찮아? 솔직하게 말해 봐.
      notes:
        - phrase: Be honest
          meaning: 솔직히 말해
          explanation: honest의 h는 소리가 나지 않아서 '아니스트'처럼 읽어요.
    - id: s-4614-01
      speaker: Bora
      english: Well, it's very green.
      korean: 음, 아주 초록색이네.
    - id: s-4614-02
      speaker: Andre
      english: Is that good or bad?
      korean: 좋다는 거야, 별로라는 거야?
    - id: s-4614-03
      speaker: Bora
      english: Here, you can have my hat.
      korean: 자, 내 모자 너 가져.

- id: d-4615
  level: A1
  topic: Friends & Family
  title: How old is Grandpa?
  voices: { Ella: female, Grandpa: male }
  sentences:
    - id: s-4615-00
      speaker: Ella
      english: Grandpa, how old are you?
      korean: 할아버지, 몇 살이에요?
    - id: s-4615-01
      speaker: Grandpa
      english: Take a guess.
      korean: 한번 맞혀 보렴.
      notes:
        - phrase: Take a guess
          meaning: 맞혀 봐
          explanation: 답을 바로 알려 주지 않고 짐작해 보라고 할 때 써요.
    - id: s-4615-02
      speaker: Ella
      english: Are you a hundred?
      korean: 백 살이에요?
    - id: s-4615-03
      speaker: Grandpa
      english: No! I'm not that old.
      korean: 아니야! 그렇게까지 늙진 않았어.
      notes:
        - phrase: not that old
          meaning: 그렇게 늙지는 않은
          explanation: 형용사 앞의 that은 '그 정도로'라는 뜻이고 힘주어 말해요.
    - id: s-4615-04
      speaker: Ella
      english: Are you twenty?
      korean: 스무 살이에요?
    - id: s-4615-05
      speaker: Grandpa
      english: I like that answer. But I'm seventy.
      korean: 그 대답 마음에 드는구나. 근데 일흔이란다.
    - id: s-4615-06
      speaker: Ella
      english: Wow. I'm five and a half.
      korean: 우와. 저는 다섯 살 반이에요.
      notes:
        - phrase: and a half
          meaning: ~하고 반
          explanation: 나이나 시간 뒤에 붙여요. half의 l은 발음하지 않아요.
    - id: s-4615-07
      speaker: Grandpa
      english: Can you count to seventy?
      korean: 칠십까지 셀 수 있니?
    - id: s-4615-08
      speaker: Ella
      english: No, that's too many.
      korean: 아니요, 너무 많아요.
    - id: s-4615-09
      speaker: Grandpa
      english: Come here. Let's count together.
      korean: 이리 오렴. 같이 세어 보자.

- id: d-4616
  level: A1
  topic: Friends & Family
  title: Can we keep him?
  voices: { Max: male-2, Mom: female, Dad: male }
  sentences:
    - id: s-4616-00
      speaker: Max
      english: Mom, Dad, please don't be mad.
      korean: 엄마, 아빠, 화내지 마세요.
      notes:
        - phrase: mad
          meaning: 화난
          explanation: 미국 일상 대화에서 mad는 대개 '미친'이 아니라 '화난'이에요.
    - id: s-4616-01
      speaker: Mom
      english: What's in the box, Max?
      korean: 맥스, 그 상자 안에 뭐가 있니?
    - id: s-4616-02
      speaker: Max
      english: It's a kitten.
      korean: 아기 고양이예요.
    - id: s-4616-03
      speaker: Max
      english: He's cold, and he has no home.
      korean: 추워하는데 집도 없어요.
    - id: s-4616-04
      speaker: Max
      english: Can we keep him?
      korean: 우리가 키우면 안 돼요?
      notes:
        - phrase: keep him
          meaning: (데리고) 키우다
          explanation: 데려온 동물을 보내지 않고 기른다는 뜻이에요. 반려동물은 흔히 him이나 her로 불러요.
    - id: s-4616-05
      speaker: Dad
      english: No. I don't like cats.
      korean: 안 돼. 아빠는 고양이 싫어.
    - id: s-4616-06
      speaker: Mom
      english: Oh, the poor thing. He's hungry.
      korean: 아이고, 가엾어라. 배고픈가 봐.
      notes:
        - phrase: poor thing
          meaning: 가엾은 것
          explanation: 여기서 poor는 가난하다는 뜻이 아니에요. 안쓰러운 사람에게도 써요.
    - id: s-4616-07
      speaker: Max
      english: I can take care of him.
      korean: 제가 돌볼 수 있어요.
      notes:
        - phrase: take care of
          meaning: ~을 돌보다
          explanation: care와 of를 이어서 '케어러브'처럼 발음해요.
    - id: s-4616-08
      speaker: Dad
      english: You don't even make your bed.
      korean: 넌 이불 정리도 안 하잖아.
      notes:
        - phrase: make your bed
          meaning: 이부자리를 정리하다
          explanation: 침대를 만드는 게 아니라 자고 난 이불을 반듯하게 펴는 거예요.
    - id: s-4616-09
      speaker: Mom
      english: It's raining. He can stay tonight.
      korean: 비도 오잖아. 오늘 밤은 여기서 재우자.
    - id: s-4616-10
      speaker: Dad
      english: Fine. But only one night.
      korean: 알았어. 딱 하룻밤만이야.
    - id: s-4616-11
      speaker: Mom
      english: Here, hold him for a minute.
      korean: 자, 잠깐만 안고 있어 봐.
    - id: s-4616-12
      speaker: Dad
      english: He's all wet. Max, get a towel.
      korean: 다 젖었네. 맥스, 수건 가져와.
    - id: s-4616-13
      speaker: Max
      english: Look, Dad. He likes you.
      korean: 봐요, 아빠. 얘가 아빠를 좋아해요.
    - id: s-4616-14
      speaker: Dad
      english: He has little white feet.
      korean: 발이 조그맣고 하얗네.
    - id: s-4616-15
      speaker: Mom
      english: Okay, I can take him now.
      korean: 됐어, 이제 나한테 줘.
    - id: s-4616-16
      speaker: Dad
      english: Not now. Socks is sleeping.
      korean: 지금은 안 돼. 양말이 자잖아.
    - id: s-4616-17
      speaker: Max
      english: Socks? Who's Socks?
      korean: 양말이요? 양말이가 누군데요?
    - id: s-4616-18
      speaker: Dad
      english: Well, he needs a name.
      korean: 뭐, 이름은 있어야지.

- id: d-4617
  level: A1
  topic: Friends & Family
  title: Who is Sam?
  voices: { Dad: male, Jada: female }
  sentences:
    - id: s-4617-00
      speaker: Dad
      english: You look nice. Are you going out?
      korean: 예쁘게 입었네. 나가니?
      notes:
        - phrase: going out
          meaning: 외출하는
          explanation: 놀러 나가거나 외식하러 나갈 때 쓰는 말이에요.
    - id: s-4617-01
      speaker: Jada
      english: Yes, I'm having dinner with Sam.
      korean: 네, 샘이랑 저녁 먹어요.
    - id: s-4617-02
      speaker: Dad
      english: Sam again? Is Sam a boy?
      korean: 또 샘이야? 샘이 남자니?
    - id: s-4617-03
      speaker: Jada
      english: Yes, Dad. We're just friends.
      korean: 네, 아빠. 그냥 친구예요.
      notes:
        - phrase: just friends
          meaning: 그냥 친구 사이
          explanation: 사귀는 사이가 아니라고 말할 때 써요. 두 사람이라 복수형이에요.
    - id: s-4617-04
      speaker: Dad
      english: Is he tall, with glasses?
      korean: 키 크고 안경 썼니?
    - id: s-4617-05
      speaker: Jada
      english: Yes. How do you know?
      korean: 네. 어떻게 아세요?
    - id: s-4617-06
      speaker: Dad
      english: He's at the door with red roses.
      korean: 빨간 장미를 들고 문 앞에 와 있거든.
      notes:
        - phrase: at the door
          meaning: 문 앞에 와 있는
          explanation: 누가 집에 찾아왔다고 알릴 때 자주 써요.
    - id: s-4617-07
      speaker: Jada
      english: Roses? Oh! Is my hair okay?
      korean: 장미요? 어머! 저 머리 괜찮아요?
    - id: s-4617-08
      speaker: Dad
      english: It's fine. Go open the door.
      korean: 괜찮아. 가서 문 열어 줘.

- id: d-4618
  level: A1
  topic: Friends & Family
  title: Not good with secrets
  voices: { Iris: female, Paul: male }
  sentences:
    - id: s-4618-00
      speaker: Iris
      english: Can you keep a secret?
      korean: 너 비밀 지킬 수 있어?
      notes:
        - phrase: keep a secret
          meaning: 비밀을 지키다
          explanation: 비밀이나 약속을 '지키다'는 keep이에요. keep a promise도 함께 익혀 두세요.
    - id: s-4618-01
      speaker: Paul
      english: No, I tell my wife everything.
      korean: 아니, 난 아내한테 다 말해.
    - id: s-4618-02
      speaker: Iris
      english: Never mind, then. It's about her party.
      korean: 그럼 됐어. 네 아내 파티 얘기거든.
      notes:
        - phrase: Never mind
          meaning: 됐어, 신경 쓰지 마
          explanation: 하려던 말이나 부탁을 거둘 때 써요.

- id: d-4619
  level: A1
  topic: Friends & Family
  title: My best friend is moving
  voices: { Noah: male, Suji: female }
  sentences:
    - id: s-4619-00
      speaker: Noah
      english: Is that the last box?
      korean: 그게 마지막 상자야?
    - id: s-4619-01
      speaker: Suji
      english: Yes, that's everything.
      korean: 응, 그게 전부야.
    - id: s-4619-02
      speaker: Noah
      english: Texas is so far away.
      korean: 텍사스는 너무 멀다.
    - id: s-4619-03
      speaker: Suji
      english: I know. Hey, are you crying?
      korean: 그러게. 야, 너 울어?
      notes:
        - phrase: I know
          meaning: 그러게
          explanation: "'알아'뿐 아니라 상대 말에 공감하는 맞장구로도 많이 써요."
    - id: s-4619-04
      speaker: Noah
      english: No, there's something in my eye.
      korean: 아니, 눈에 뭐가 들어갔어.
    - id: s-4619-05
      speaker: Suji
      english: We can talk every Sunday.
      korean: 일요일마다 통화하면 되지.
    - id: s-4619-06
      speaker: Noah
      english: It's not the same.
      korean: 그거랑은 다르잖아.
    - id: s-4619-07
      speaker: Suji
      english: Then come see me this summer.
      korean: 그럼 이번 여름에 놀러 와.
      notes:
        - phrase: come see me
          meaning: 놀러 와
          explanation: 어른끼리 '놀러 와'는 play를 쓰지 않고 이렇게 말해요.
    - id: s-4619-08
      speaker: Noah
      english: Okay. I miss you already.
      korean: 알았어. 벌써 보고 싶다.
      notes:
        - phrase: miss you
          meaning: 보고 싶다
          explanation: 곁에 없어서 그리운 마음은 want to see보다 miss로 표현해요.
    - id: s-4619-09
      speaker: Suji
      english: Come here. Give me a hug.
      korean: 이리 와. 한번 안아 보자.

- id: d-4620
  level: A1
  topic: Friends & Family
  title: Everyone in one picture
  voices: { Anna: female, Grandpa: male-2, Joey: male }
  sentences:
    - id: s-4620-00
      speaker: Anna
      english: Let's take a family picture!
      korean: 우리 가족사진 찍어요!
    - id: s-4620-01
      speaker: Grandpa
      english: Where do I stand?
      korean: 나는 어디 서면 되냐?
    - id: s-4620-02
      speaker: Anna
      english: Sit here, Dad, in the middle.
      korean: 아버지는 여기 가운데 앉으세요.
      notes:
        - phrase: in the middle
          meaning: 가운데에
          explanation: middle의 dd는 부드럽게 굴려서 '미를'에 가깝게 들려요.
    - id: s-4620-03
      speaker: Anna
      english: Joey, I can't see your face.
      korean: 조이, 얼굴이 안 보여.
    - id: s-4620-04
      speaker: Joey
      english: Good. I hate pictures.
      korean: 잘됐네요. 전 사진 찍기 싫어요.
    - id: s-4620-05
      speaker: Grandpa
      english: Come on, do it for me.
      korean: 그러지 말고 할아버지 봐서 찍자.
      notes:
        - phrase: Come on
          meaning: 그러지 말고
          explanation: 내키지 않아 하는 사람을 달래거나 재촉할 때 써요.
    - id: s-4620-06
      speaker: Joey
      english: Okay, Grandpa. Just one.
      korean: 알겠어요, 할아버지. 딱 한 장만요.
    - id: s-4620-07
      speaker: Anna
      english: Ready? Say cheese!
      korean: 준비됐죠? 김치!
      notes:
        - phrase: Say cheese
          meaning: 김치 하세요
          explanation: cheese를 말하면 웃는 입 모양이 돼서 사진 찍을 때 외쳐요.
    - id: s-4620-08
      speaker: Joey
      english: Can I go now?
      korean: 이제 가도 돼요?
    - id: s-4620-09
      speaker: Anna
      english: No, Grandpa's eyes are closed. One more!
      korean: 아니, 할아버지가 눈을 감으셨어. 한 장 더!

- id: d-4621
  level: A1
  topic: Friends & Family
  title: Still friends?
  voices: { Omar: male, Beth: female }
  sentences:
    - id: s-4621-00
      speaker: Omar
      english: Are you still mad at me?
      korean: 아직 나한테 화났어?
    - id: s-4621-01
      speaker: Beth
      english: Yes, a little.
      korean: 응, 조금.
    - id: s-4621-02
      speaker: Omar
      english: I'm sorry about last night.
      korean: 어젯밤 일은 미안해.
      notes:
        - phrase: sorry about
          meaning: ~ 일은 미안해
          explanation: about 뒤에 때나 일만 넣어도 무엇을 사과하는지 전할 수 있어요.
    - id: s-4621-03
      speaker: Omar
      english: Are we still friends?
      korean: 우리 아직 친구지?
    - id: s-4621-04
      speaker: Beth
      english: Of course we are. Sit down.
      korean: 당연하지. 앉아.

- id: d-4622
  level: A1
  topic: Friends & Family
  title: A late call home
  voices: { Mom: female, Doyun: male }
  sentences:
    - id: s-4622-00
      speaker: Mom
      english: Hello? What time is it there?
      korean: 여보세요? 거기 지금 몇 시니?
    - id: s-4622-01
      speaker: Doyun
      english: It's two in the morning.
      korean: 새벽 두 시예요.
      notes:
        - phrase: two in the morning
          meaning: 새벽 두 시
          explanation: 한밤중이어도 자정이 지나면 in the morning이라고 해요.
    - id: s-4622-02
      speaker: Mom
      english: Is everything okay?
      korean: 무슨 일 있는 건 아니지?
      notes:
        - phrase: Is everything okay
          meaning: 별일 없지?
          explanation: 뜻밖의 연락을 받고 걱정될 때 먼저 묻는 말이에요.
    - id: s-4622-03
      speaker: Doyun
      english: Yes, I just want to hear your voice.
      korean: 네, 그냥 엄마 목소리 듣고 싶어서요.
    - id: s-4622-04
      speaker: Mom
      english: Are you eating well?
      korean: 밥은 잘 챙겨 먹니?
    - id: s-4622-05
      speaker: Doyun
      english: I eat a lot of sandwiches.
      korean: 샌드위치를 많이 먹어요.
    - id: s-4622-06
      speaker: Doyun
      english: I really miss your soup.
      korean: 엄마가 끓여 주신 국이 너무 먹고 싶어요.
    - id: s-4622-07
      speaker: Mom
      english: It's easy. Do you have a pen?
      korean: 그거 쉬워. 펜 있니?
    - id: s-4622-08
      speaker: Doyun
      english: Hold on. Okay, go ahead.
      korean: 잠깐만요. 네, 말씀하세요.
      notes:
        - phrase: Hold on
          meaning: 잠깐만
          explanation: 통화 중에 끊지 말고 기다려 달라고 할 때 써요.
    - id: s-4622-09
      speaker: Mom
      english: First, you need one big onion.
      korean: 먼저 큰 양파 하나가 있어야 해.

- id: d-4623
  level: A1
  topic: Friends & Family
  title: Uncle Ray is babysitting
  voices: { Uncle Ray: male, Poppy: female }
  sentences:
    - id: s-4623-00
      speaker: Uncle Ray
      english: So, what do you eat for dinner?
      korean: 자, 너 저녁에는 뭐 먹니?
      notes:
        - phrase: for dinner
          meaning: 저녁으로
          explanation: 끼니 이름 앞에 for를 붙이고 a나 the는 쓰지 않아요.
    - id: s-4623-01
      speaker: Poppy
      english: Ice cream. Every day.
      korean: 아이스크림. 매일 먹어.
    - id: s-4623-02
      speaker: Uncle Ray
      english: I see. And when's your bedtime?
      korean: 그렇구나. 자는 시간은 언제고?
    - id: s-4623-03
      speaker: Poppy
      english: Twelve o'clock.
      korean: 열두 시.
    - id: s-4623-04
      speaker: Uncle Ray
      english: Really? Let me call your mom.
      korean: 정말? 엄마한테 전화해 볼게.
      notes:
        - phrase: Let me
          meaning: 내가 ~할게
          explanation: 지금 바로 할 일을 알릴 때 써요. 빨리 말하면 '레미'처럼 들려요.
    - id: s-4623-05
      speaker: Poppy
      english: No, don't! She's busy.
      korean: 안 돼, 하지 마! 엄마 바빠.
    - id: s-4623-06
      speaker: Uncle Ray
      english: Nice try. It's chicken, then bed at eight.
      korean: 안 속아. 닭고기 먹고 여덟 시에 자는 거야.
      notes:
        - phrase: Nice try
          meaning: 시도는 좋았어
          explanation: 상대의 꾀가 통하지 않았을 때 웃으며 하는 말이에요.
    - id: s-4623-07
      speaker: Poppy
      english: And a little ice cream?
      korean: 아이스크림도 조금만?
    - id: s-4623-08
      speaker: Uncle Ray
      english: Okay, a little. Now wash your hands.
      korean: 그래, 조금만. 이제 손 씻어.

- id: d-4624
  level: A1
  topic: Friends & Family
  title: The last cookie
  voices: { Finn: male, Ruby: female }
  sentences:
    - id: s-4624-00
      speaker: Finn
      english: Hey, that's the last cookie!
      korean: 야, 그거 마지막 쿠키잖아!
    - id: s-4624-01
      speaker: Ruby
      english: I'm older, so it's mine.
      korean: 내가 누나니까 내 거야.
    - id: s-4624-02
      speaker: Finn
      english: That's not fair!
      korean: 그런 게 어디 있어!
      notes:
        - phrase: not fair
          meaning: 불공평한
          explanation: 억울하거나 치사하다고 느낄 때 아이도 어른도 자주 써요.
    - id: s-4624-03
      speaker: Ruby
      english: Fine. I cut, and you choose.
      korean: 알았어. 내가 자를 테니까 네가 골라.

- id: d-4625
  level: A1
  topic: Friends & Family
  title: Who can get the kids?
  voices: { Nina: female, Victor: male }
  sentences:
    - id: s-4625-00
      speaker: Nina
      english: Can you pick up the kids today?
      korean: 오늘 애들 좀 데리러 갈 수 있어?
      notes:
        - phrase: pick up
          meaning: 데리러 가다
          explanation: 사람을 데려오는 건 pick up, 데려다주는 건 drop off예요.
    - id: s-4625-01
      speaker: Victor
      english: But it's your turn.
      korean: 오늘은 자기 차례잖아.
      notes:
        - phrase: your turn
          meaning: 네 차례
          explanation: 번갈아 하는 집안일이나 게임의 순서를 말할 때 써요.
    - id: s-4625-02
      speaker: Nina
      english: I know, but I'm working late.
      korean: 알아, 근데 나 늦게까지 일해.
    - id: s-4625-03
      speaker: Victor
      english: Okay. What time do they finish?
      korean: 알았어. 애들 몇 시에 끝나지?
    - id: s-4625-04
      speaker: Nina
      english: Emma at three, and Jack at four.
      korean: 에마는 세 시, 잭은 네 시.
    - id: s-4625-05
      speaker: Victor
      english: What do I do for an hour?
      korean: 한 시간 동안 뭐 하지?
    - id: s-4625-06
      speaker: Nina
      english: Take Emma to the library.
      korean: 에마 데리고 도서관에 가.
    - id: s-4625-07
      speaker: Victor
      english: Good idea. But tomorrow is your day.
      korean: 좋은 생각이네. 대신 내일은 자기가 가.
    - id: s-4625-08
      speaker: Nina
      english: Deal. You're the best.
      korean: 좋아. 자기가 최고야.
      notes:
        - phrase: Deal
          meaning: 좋아, 그렇게 하자
          explanation: 조건을 받아들일 때 쓰는 말로, 한국에서 말하는 '콜'에 해당해요.

- id: d-4626
  level: A1
  topic: Friends & Family
  title: Taller than Mom
  voices: { Mom: female, Caleb: male }
  sentences:
    - id: s-4626-00
      speaker: Mom
      english: Wait, come stand next to me.
      korean: 잠깐, 엄마 옆에 와서 서 봐.
    - id: s-4626-01
      speaker: Caleb
      english: Look, I'm taller than you now!
      korean: 봐요, 이제 제가 엄마보다 커요!
      notes:
        - phrase: taller than
          meaning: ~보다 키가 큰
          explanation: 키는 big이 아니라 tall로 말해요. big은 덩치가 크다는 뜻이에요.
    - id: s-4626-02
      speaker: Mom
      english: But you're only thirteen!
      korean: 겨우 열세 살인데!
    - id: s-4626-03
      speaker: Caleb
      english: I can see the top of your head.
      korean: 엄마 정수리가 보여요.
    - id: s-4626-04
      speaker: Mom
      english: Well, you're still my baby.
      korean: 그래도 넌 아직 엄마한텐 아기야.

- id: d-4627
  level: A1
  topic: Friends & Family
  title: A friend's bad day
  voices: { Luis: male, Dana: female }
  sentences:
    - id: s-4627-00
      speaker: Luis
      english: You're quiet today. What's wrong?
      korean: 오늘 말이 없네. 무슨 일 있어?
      notes:
        - phrase: What's wrong
          meaning: 무슨 일이야?
          explanation: 걱정하는 말이에요. 뒤에 with you를 붙이면 따지는 말이 될 수 있어요.
    - id: s-4627-01
      speaker: Dana
      english: I'm having a bad day.
      korean: 오늘 되는 일이 없어.
      notes:
        - phrase: having a bad day
          meaning: 일진이 안 좋은
          explanation: 아직 그 하루를 보내는 중이라 진행형으로 말해요.
    - id: s-4627-02
      speaker: Luis
      english: Do you want to talk about it?
      korean: 무슨 일인지 얘기해 볼래?
    - id: s-4627-03
      speaker: Dana
      english: No, not really.
      korean: 아니, 별로.
      notes:
        - phrase: not really
          meaning: 별로, 그다지
          explanation: 딱 잘라 거절하지 않고 부드럽게 아니라고 할 때 써요.
    - id: s-4627-04
      speaker: Luis
      english: Do you want to be alone?
      korean: 혼자 있고 싶어?
    - id: s-4627-05
      speaker: Dana
      english: No. Can you just sit with me?
      korean: 아니. 그냥 옆에 있어 줄래?
    - id: s-4627-06
      speaker: Luis
      english: Sure. I have all day.
      korean: 그럼. 나 오늘 시간 많아.
    - id: s-4627-07
      speaker: Luis
      english: I have half a sandwich, too.
      korean: 샌드위치 반쪽도 있고.
    - id: s-4627-08
      speaker: Dana
      english: Thanks, Luis. I'm glad you're here.
      korean: 고마워, 루이스. 네가 있어서 다행이야.

- id: d-4628
  level: A1
  topic: Friends & Family
  title: Look at my hand
  voices: { Sofia: female, Marco: male }
  sentences:
    - id: s-4628-00
      speaker: Sofia
      english: Guess what! I have big news.
      korean: 있잖아! 나 엄청난 소식 있어.
      notes:
        - phrase: Guess what
          meaning: 있잖아, 무슨 일이게?
          explanation: 놀라운 소식을 꺼내기 전에 써요. 듣는 사람은 What? 하고 받으면 돼요.
    - id: s-4628-01
      speaker: Marco
      english: You have a new job?
      korean: 새 직장 구했어?
    - id: s-4628-02
      speaker: Sofia
      english: No. Look at my hand.
      korean: 아니. 내 손 좀 봐.
    - id: s-4628-03
      speaker: Marco
      english: Nice color. Is that pink?
      korean: 색 예쁘네. 분홍색이야?
    - id: s-4628-04
      speaker: Sofia
      english: The ring, Marco! Look at the ring!
      korean: 반지 말이야, 오빠! 반지를 보라고!
    - id: s-4628-05
      speaker: Marco
      english: Wait, are you getting married?
      korean: 잠깐, 너 결혼해?
      notes:
        - phrase: getting married
          meaning: 결혼하는
          explanation: 정해진 앞일은 진행형으로 말해요. be married는 이미 결혼한 상태예요.
    - id: s-4628-06
      speaker: Sofia
      english: Yes, in October!
      korean: 응, 10월에!
    - id: s-4628-07
      speaker: Marco
      english: My little sister! I'm so happy for you.
      korean: 내 동생이! 정말 잘됐다.
      notes:
        - phrase: happy for you
          meaning: 잘돼서 나도 기뻐
          explanation: 남의 좋은 일을 함께 기뻐할 때는 for를 써요.
    - id: s-4628-08
      speaker: Sofia
      english: Don't tell Mom. I'm calling her next.
      korean: 엄마한테 말하지 마. 이제 전화할 거니까.

- id: d-4629
  level: A1
  topic: Friends & Family
  title: Dad is watching that
  voices: { Clara: female, Dad: male }
  sentences:
    - id: s-4629-00
      speaker: Clara
      english: Dad's asleep. I can change the channel.
      korean: 아빠 주무시네. 채널 돌려도 되겠다.
    - id: s-4629-01
      speaker: Dad
      english: Hey, I'm watching that.
      korean: 어허, 아빠 보고 있다.
    - id: s-4629-02
      speaker: Clara
      english: But your eyes aren't open!
      korean: 눈도 안 뜨고 계시잖아요!
    - id: s-4629-03
      speaker: Dad
      english: I'm just resting my eyes.
      korean: 눈만 좀 감고 있는 거야.
      notes:
        - phrase: resting my eyes
          meaning: 눈을 쉬게 하는 중인
          explanation: 졸다가 들킨 사람이 안 잤다고 둘러댈 때 흔히 하는 말이에요.

- id: d-4630
  level: A1
  topic: Friends & Family
  title: Is your friend single?
  voices: { Kevin: male, Aisha: female }
  sentences:
    - id: s-4630-00
      speaker: Kevin
      english: Who's your friend in the blue dress?
      korean: 파란 원피스 입은 네 친구 누구야?
      notes:
        - phrase: dress
          meaning: 원피스
          explanation: 우리가 말하는 원피스는 dress예요. one-piece는 주로 수영복을 가리켜요.
    - id: s-4630-01
      speaker: Aisha
      english: That's my cousin, Maya. Why?
      korean: 내 사촌 마야야. 왜?
    - id: s-4630-02
      speaker: Kevin
      english: No reason. Is she single?
      korean: 그냥. 만나는 사람 없대?
      notes:
        - phrase: single
          meaning: 애인이 없는
          explanation: 애인이 없다는 뜻의 '솔로'는 영어로 single이에요.
    - id: s-4630-03
      speaker: Aisha
      english: Kevin, your face is red!
      korean: 케빈, 너 얼굴 빨개!
    - id: s-4630-04
      speaker: Kevin
      english: It's hot in here.
      korean: 여기 더워서 그래.
    - id: s-4630-05
      speaker: Aisha
      english: She's single. Go say hi.
      korean: 만나는 사람 없어. 가서 인사해.
    - id: s-4630-06
      speaker: Kevin
      english: I can't. What do I talk about?
      korean: 못 하겠어. 무슨 얘기를 해?
    - id: s-4630-07
      speaker: Aisha
      english: Dogs. She has three.
      korean: 강아지 얘기. 걔 세 마리 키워.
    - id: s-4630-08
      speaker: Kevin
      english: I love dogs! Okay, wish me luck.
      korean: 나 강아지 좋아하는데! 좋아, 행운을 빌어 줘.
      notes:
        - phrase: wish me luck
          meaning: 행운을 빌어 줘
          explanation: 떨리는 일을 하러 가기 직전에 해요. 대답은 Good luck이에요.

- id: d-4631
  level: A1
  topic: Friends & Family
  title: Breakfast for Mother's Day
  voices: { Sammy: male-2, Mom: female, Dad: male }
  sentences:
    - id: s-4631-00
      speaker: Sammy
      english: Wake up, Mom! Happy Mother's Day!
      korean: 엄마, 일어나요! 어머니날 축하해요!
      notes:
        - phrase: Mother's Day
          meaning: 어머니날
          explanation: 미국에서는 오월 둘째 일요일이에요. 아버지날은 유월에 따로 있어요.
    - id: s-4631-01
      speaker: Mom
      english: Oh! Is this all for me?
      korean: 어머! 이게 다 엄마 거야?
    - id: s-4631-02
      speaker: Dad
      english: Yes, it's breakfast in bed.
      korean: 응, 침대에서 먹는 아침이야.
      notes:
        - phrase: breakfast in bed
          meaning: 침대로 가져다주는 아침
          explanation: 특별한 날 가족에게 해 주는 대표적인 대접이에요.
    - id: s-4631-03
      speaker: Mom
      english: What's this black thing?
      korean: 이 까만 건 뭐야?
    - id: s-4631-04
      speaker: Sammy
      english: It's toast. I'm the cook today!
      korean: 토스트예요. 오늘은 제가 요리사예요!
    - id: s-4631-05
      speaker: Dad
      english: And those are eggs with candy.
      korean: 그리고 그건 사탕 넣은 달걀이야.
    - id: s-4631-06
      speaker: Mom
      english: Wow. That's so sweet of you, Sammy.
      korean: 와. 우리 새미 정말 다정하네.
      notes:
        - phrase: sweet of you
          meaning: 마음 씀씀이가 고운
          explanation: 사람에게 sweet을 쓰면 다정하다는 뜻이에요. 고마움을 전할 때 좋아요.
    - id: s-4631-07
      speaker: Sammy
      english: Eat it all, okay?
      korean: 다 드셔야 해요, 알았죠?
    - id: s-4631-08
      speaker: Mom
      english: Okay. Come and sit here with me.
      korean: 그래. 이리 와서 엄마랑 같이 앉자.

- id: d-4632
  level: A1
  topic: Friends & Family
  title: Lunch with an old friend
  voices: { Walt: male, Pearl: female }
  sentences:
    - id: s-4632-00
      speaker: Walt
      english: Are you free on Friday, Pearl?
      korean: 펄, 금요일에 시간 돼?
      notes:
        - phrase: Are you free
          meaning: 시간 돼?
          explanation: 약속을 잡을 때 써요. 여기서 free는 공짜가 아니라 한가하다는 뜻이에요.
    - id: s-4632-01
      speaker: Pearl
      english: No, I have my grandson on Fridays.
      korean: 아니, 금요일마다 손자를 봐.
      notes:
        - phrase: on Fridays
          meaning: 금요일마다
          explanation: 요일에 s를 붙이면 매주 되풀이된다는 뜻이 돼요.
    - id: s-4632-02
      speaker: Walt
      english: How about Saturday?
      korean: 토요일은 어때?
    - id: s-4632-03
      speaker: Pearl
      english: My sister is coming that day.
      korean: 그날은 언니가 와.
    - id: s-4632-04
      speaker: Walt
      english: You're eighty, and you're always busy!
      korean: 나이 여든에 맨날 바쁘네!
    - id: s-4632-05
      speaker: Pearl
      english: Well, what are you doing now?
      korean: 그럼 지금은 뭐 하는데?
    - id: s-4632-06
      speaker: Walt
      english: Nothing much. I'm talking to you.
      korean: 별거 안 해. 너랑 통화하잖아.
      notes:
        - phrase: Nothing much
          meaning: 별거 안 해
          explanation: 뭐 하느냐는 질문에 특별한 일이 없다고 답하는 말이에요.
    - id: s-4632-07
      speaker: Pearl
      english: Then come over. The soup is hot.
      korean: 그럼 건너와. 수프 따끈해.
    - id: s-4632-08
      speaker: Walt
      english: Give me ten minutes.
      korean: 10분만 기다려.
