- id: d-2200
  level: A1
  topic: Work
  title: A desk by the window
  voices: { Laura: female, Minho: male }
  sentences:
    - id: s-2200-00
      speaker: Laura
      english: This is your desk, Minho.
      korean: 민호 씨, 여기가 민호 씨 자리예요.
    - id: s-2200-01
      speaker: Minho
      english: Wow, it's by the window!
      korean: 와, 창가네요!
      notes:
        - phrase: by the window
          meaning: 창가에
          explanation: by는 '바로 옆에'라는 뜻이에요. 문 옆자리는 by the door예요.
    - id: s-2200-02
      speaker: Laura
      english: Yes, you can see the river.
      korean: 네, 강이 보여요.
    - id: s-2200-03
      speaker: Minho
      english: It's great, but where's my computer?
      korean: 정말 좋네요. 그런데 제 컴퓨터는 어디 있어요?
    - id: s-2200-04
      speaker: Laura
      english: Sorry, it's not here yet.
      korean: 미안해요, 아직 안 왔어요.
      notes:
        - phrase: not here yet
          meaning: 아직 안 온
          explanation: 기다리는 사람이나 물건이 도착하지 않았을 때 써요. come 없이 be동사만으로 말해요.
    - id: s-2200-05
      speaker: Laura
      english: It's coming after lunch.
      korean: 점심시간 지나서 올 거예요.
    - id: s-2200-06
      speaker: Minho
      english: What can I do now?
      korean: 지금은 뭘 하면 될까요?
    - id: s-2200-07
      speaker: Laura
      english: Come and meet the team.
      korean: 와서 팀원들이랑 인사해요.
      notes:
        - phrase: Come and meet
          meaning: 와서 인사하세요
          explanation: 처음 보는 사람을 소개해 줄 때 써요. and는 약해져서 '커먼 밋'처럼 들려요.

- id: d-2201
  level: A1
  topic: Work
  title: Two places to sign
  voices: { Greg: male, Ms. Park: female }
  sentences:
    - id: s-2201-00
      speaker: Greg
      english: Can you sign this, Ms. Park?
      korean: 박 팀장님, 여기 서명해 주시겠어요?
      notes:
        - phrase: sign
          meaning: 서명하다
          explanation: 서명이라는 뜻으로는 동사로 써요. 서류에 하는 '사인'은 signature예요.
    - id: s-2201-01
      speaker: Ms. Park
      english: Sure. Right here?
      korean: 그럼요. 여기요?
    - id: s-2201-02
      speaker: Greg
      english: Yes, and on the last page.
      korean: 네, 그리고 마지막 장에도요.

- id: d-2202
  level: A1
  topic: Work
  title: The printer isn't working
  voices: { Omar: male, Jill: female }
  sentences:
    - id: s-2202-00
      speaker: Omar
      english: The printer isn't working again.
      korean: 프린터가 또 안 되네요.
      notes:
        - phrase: isn't working
          meaning: 작동이 안 되다
          explanation: 기계가 주어일 때 work는 '일하다'가 아니라 '작동하다'예요.
    - id: s-2202-01
      speaker: Jill
      english: Is it on?
      korean: 전원은 켜져 있어요?
      notes:
        - phrase: on
          meaning: 켜져 있는
          explanation: be동사 뒤에 on만 써도 켜진 상태를 말해요. 꺼져 있으면 off예요.
    - id: s-2202-02
      speaker: Omar
      english: Yes, there's a red light.
      korean: 네, 빨간 불이 들어와 있어요.
    - id: s-2202-03
      speaker: Omar
      english: We really need a new one.
      korean: 정말 새로 하나 사야 해요.
    - id: s-2202-04
      speaker: Jill
      english: Let me see.
      korean: 어디 좀 봐요.
      notes:
        - phrase: Let me see
          meaning: 어디 봐요
          explanation: 직접 살펴보겠다고 할 때 써요. 빨리 말하면 '레미 씨'처럼 들려요.
    - id: s-2202-05
      speaker: Jill
      english: Omar, there's no paper in it.
      korean: 오마르 씨, 종이가 없잖아요.
    - id: s-2202-06
      speaker: Omar
      english: Oh! Where do we keep the paper?
      korean: 아! 종이는 어디에 둬요?
    - id: s-2202-07
      speaker: Jill
      english: In the box under the table.
      korean: 탁자 밑 상자에요.

- id: d-2203
  level: A1
  topic: Work
  title: Leaving at six
  voices: { Tina: female, Ray: male }
  sentences:
    - id: s-2203-00
      speaker: Tina
      english: I'm done for the day. Good night!
      korean: 전 오늘 일 다 끝났어요. 먼저 갈게요!
      notes:
        - phrase: done for the day
          meaning: 오늘 일을 마친
          explanation: 퇴근할 때 자주 하는 말이에요. 영어로는 '수고하세요' 대신 Good night이라고 인사해요.
    - id: s-2203-01
      speaker: Ray
      english: Good night! Take your umbrella.
      korean: 들어가세요! 우산 챙기시고요.

- id: d-2204
  level: A1
  topic: Work
  title: First morning at the bakery
  voices: { Rosa: female, Danny: male }
  sentences:
    - id: s-2204-00
      speaker: Rosa
      english: Good morning! You're right on time.
      korean: 좋은 아침이에요! 딱 맞춰 왔네요.
      notes:
        - phrase: right on time
          meaning: 딱 제시간에
          explanation: on time은 '정해진 시각에'라는 뜻이고, right가 '딱'이라는 느낌을 더해요.
    - id: s-2204-01
      speaker: Danny
      english: Is it morning? It's still dark.
      korean: 아침 맞아요? 아직 깜깜한데요.
    - id: s-2204-02
      speaker: Rosa
      english: We always start at four.
      korean: 우린 늘 네 시에 시작해요.
    - id: s-2204-03
      speaker: Rosa
      english: First, wash your hands.
      korean: 먼저 손부터 씻으세요.
      notes:
        - phrase: wash your hands
          meaning: 손을 씻다
          explanation: 영어는 몸의 일부 앞에 your나 my를 붙여요. 두 손이니까 hands라고 해요.
    - id: s-2204-04
      speaker: Danny
      english: Okay. What's next?
      korean: 네. 다음은요?
    - id: s-2204-05
      speaker: Rosa
      english: Put on this white hat.
      korean: 이 흰 모자를 쓰세요.
      notes:
        - phrase: Put on
          meaning: 쓰다, 입다
          explanation: 모자, 옷, 신발, 장갑 모두 put on 하나로 말해요.
    - id: s-2204-06
      speaker: Rosa
      english: Then bring me forty eggs.
      korean: 그다음에 달걀 마흔 개 갖다줘요.
    - id: s-2204-07
      speaker: Danny
      english: Forty? That's a lot!
      korean: 마흔 개요? 엄청 많네요!
    - id: s-2204-08
      speaker: Rosa
      english: We make ten cakes every day.
      korean: 매일 케이크를 열 개 만들거든요.
    - id: s-2204-09
      speaker: Danny
      english: Can I make one?
      korean: 저도 하나 만들어 봐도 돼요?
    - id: s-2204-10
      speaker: Rosa
      english: Not today. Just watch me.
      korean: 오늘은 안 돼요. 제가 하는 걸 보기만 해요.
      notes:
        - phrase: watch me
          meaning: 내가 하는 걸 보다
          explanation: 움직임을 계속 지켜볼 때는 look이 아니라 watch를 써요.
    - id: s-2204-11
      speaker: Danny
      english: Something smells really good.
      korean: 뭔가 정말 좋은 냄새가 나요.
    - id: s-2204-12
      speaker: Rosa
      english: That's the bread. It's ready.
      korean: 빵 냄새예요. 다 구워졌네요.
    - id: s-2204-13
      speaker: Rosa
      english: Now I have an important job for you.
      korean: 이제 중요한 일을 하나 맡길게요.
    - id: s-2204-14
      speaker: Danny
      english: What is it?
      korean: 뭔데요?
    - id: s-2204-15
      speaker: Rosa
      english: Try this. Is it good?
      korean: 이거 먹어 봐요. 맛있어요?
      notes:
        - phrase: Try this
          meaning: 이거 먹어 봐요
          explanation: 음식을 건네며 try라고 하면 맛을 보라는 뜻이에요.
    - id: s-2204-16
      speaker: Danny
      english: It's so warm and soft!
      korean: 정말 따뜻하고 부드러워요!
    - id: s-2204-17
      speaker: Danny
      english: I think I love this job.
      korean: 저 이 일이 너무 좋은 것 같아요.

- id: d-2205
  level: A1
  topic: Work
  title: Ten minutes late
  voices: { Sora: female, Bill: male }
  sentences:
    - id: s-2205-00
      speaker: Sora
      english: Hi, Bill. This is Sora.
      korean: 여보세요, 빌 씨. 저 소라예요.
      notes:
        - phrase: This is
          meaning: (전화에서) 저 ~예요
          explanation: 전화로 자신을 밝힐 때는 I am보다 This is를 써요.
    - id: s-2205-01
      speaker: Bill
      english: Sora, where are you?
      korean: 소라 씨, 어디예요?
    - id: s-2205-02
      speaker: Sora
      english: On the bus. I'm running late.
      korean: 버스 안이에요. 좀 늦을 것 같아요.
      notes:
        - phrase: running late
          meaning: 예정보다 늦어지는
          explanation: 뛰고 있다는 뜻이 아니에요. 늦는다고 미리 알릴 때 써요.
    - id: s-2205-03
      speaker: Bill
      english: The meeting starts at nine.
      korean: 회의가 아홉 시에 시작하는데요.
    - id: s-2205-04
      speaker: Sora
      english: I know. I need ten more minutes.
      korean: 알아요. 10분은 더 걸려요.
    - id: s-2205-05
      speaker: Sora
      english: Please start without me.
      korean: 저 빼고 먼저 시작하세요.
      notes:
        - phrase: without me
          meaning: 나 없이
          explanation: 기다리지 말고 먼저 하라고 할 때 붙여요. Eat without me는 먼저 먹으라는 말이에요.
    - id: s-2205-06
      speaker: Bill
      english: Okay. We're in the big room.
      korean: 알겠어요. 우린 큰 회의실에 있어요.

- id: d-2206
  level: A1
  topic: Work
  title: Whose sandwich is it?
  voices: { Kate: female, Leo: male }
  sentences:
    - id: s-2206-00
      speaker: Kate
      english: Leo, is that a chicken sandwich?
      korean: 리오 씨, 그거 치킨 샌드위치예요?
    - id: s-2206-01
      speaker: Leo
      english: Yes, it's my lunch. Why?
      korean: 네, 제 점심인데요. 왜요?
    - id: s-2206-02
      speaker: Kate
      english: I think it's mine.
      korean: 제 것 같은데요.
      notes:
        - phrase: I think
          meaning: ~인 것 같아요
          explanation: 확실한 일도 앞에 I think를 붙이면 따지는 느낌이 줄어요.
    - id: s-2206-03
      speaker: Kate
      english: My name is on the bag.
      korean: 봉투에 제 이름이 있어요.
    - id: s-2206-04
      speaker: Leo
      english: Oh, no! I'm so sorry.
      korean: 이런! 정말 미안해요.
    - id: s-2206-05
      speaker: Leo
      english: My bag looks the same.
      korean: 제 봉투랑 똑같이 생겼네요.
      notes:
        - phrase: looks the same
          meaning: 똑같아 보이다
          explanation: same 앞에는 거의 항상 the가 붙어요.
    - id: s-2206-06
      speaker: Kate
      english: What's in yours?
      korean: 리오 씨 봉투엔 뭐가 들었어요?
    - id: s-2206-07
      speaker: Leo
      english: An egg sandwich and chocolate cake.
      korean: 달걀 샌드위치랑 초콜릿 케이크요.
    - id: s-2206-08
      speaker: Kate
      english: Good. Now that's my lunch.
      korean: 좋아요. 이제 그게 제 점심이에요.

- id: d-2207
  level: A1
  topic: Work
  title: Which room is the meeting in?
  voices: { Victor: male, Amy: female }
  sentences:
    - id: s-2207-00
      speaker: Victor
      english: Is this the sales meeting?
      korean: 여기가 영업 회의 하는 곳인가요?
    - id: s-2207-01
      speaker: Amy
      english: No, you're in the wrong room.
      korean: 아니요, 잘못 들어오셨어요.
      notes:
        - phrase: the wrong room
          meaning: 엉뚱한 방
          explanation: "'잘못 왔다'를 영어로는 wrong과 명사로 말해요. 층을 잘못 찾으면 the wrong floor예요."
    - id: s-2207-02
      speaker: Amy
      english: That meeting is next door.
      korean: 그 회의는 옆방이에요.
      notes:
        - phrase: next door
          meaning: 옆방에
          explanation: 옆집, 옆 사무실에도 써요. 앞에 in이나 at을 붙이지 않아요.
    - id: s-2207-03
      speaker: Victor
      english: Oh! Sorry, everyone.
      korean: 앗! 여러분, 죄송합니다.

- id: d-2208
  level: A1
  topic: Work
  title: The man who holds the door
  voices: { Yuna: female, Pete: male, Mr. Cole: male-2 }
  sentences:
    - id: s-2208-00
      speaker: Yuna
      english: Excuse me, can you hold the door?
      korean: 저기요, 문 좀 잡아 주실래요?
      notes:
        - phrase: hold the door
          meaning: 문을 잡아 주다
          explanation: 엘리베이터 문이 닫히지 않게 해 달라고 할 때도 써요.
    - id: s-2208-01
      speaker: Mr. Cole
      english: Of course. Are you new here?
      korean: 그럼요. 새로 오셨어요?
      notes:
        - phrase: new here
          meaning: 여기 새로 온
          explanation: 회사, 학교, 동네 어디서나 온 지 얼마 안 된 사람에게 써요.
    - id: s-2208-02
      speaker: Yuna
      english: Yes. Can you take this bag, too?
      korean: 네. 이 가방도 좀 들어 주실래요?
    - id: s-2208-03
      speaker: Mr. Cole
      english: Sure. Is this desk okay?
      korean: 그러죠. 이 책상에 놓으면 될까요?
    - id: s-2208-04
      speaker: Pete
      english: Good morning, Mr. Cole!
      korean: 콜 선생님, 안녕하세요!
    - id: s-2208-05
      speaker: Yuna
      english: Oh, do you work here, too?
      korean: 어, 여기서 일하시는 분이에요?
    - id: s-2208-06
      speaker: Pete
      english: Yuna, it's his company.
      korean: 유나 씨, 이분 회사예요.
    - id: s-2208-07
      speaker: Yuna
      english: Oh, no. I'm so sorry!
      korean: 어머. 정말 죄송합니다!
    - id: s-2208-08
      speaker: Mr. Cole
      english: Don't be. I need the exercise.
      korean: 죄송하긴요. 저도 운동 좀 해야죠.
      notes:
        - phrase: Don't be
          meaning: 미안해하지 마세요
          explanation: Don't be sorry에서 sorry를 뺀 말이에요. 사과를 편하게 받아 줄 때 써요.

- id: d-2209
  level: A1
  topic: Work
  title: Time for a break
  voices: { Hank: male, Nina: female }
  sentences:
    - id: s-2209-00
      speaker: Hank
      english: My eyes are so tired.
      korean: 눈이 너무 피곤해요.
    - id: s-2209-01
      speaker: Nina
      english: Let's take a break.
      korean: 우리 잠깐 쉬어요.
      notes:
        - phrase: take a break
          meaning: 잠깐 쉬다
          explanation: 일하다 중간에 쉬는 것은 rest보다 break라고 해요. take a는 '테이커'로 이어져요.
    - id: s-2209-02
      speaker: Hank
      english: Good idea. Coffee?
      korean: 좋아요. 커피 마실까요?
    - id: s-2209-03
      speaker: Nina
      english: No, let's walk outside.
      korean: 아니요, 밖에서 좀 걸어요.

- id: d-2210
  level: A1
  topic: Work
  title: Can I have Friday off?
  voices: { Jamal: male, Manager: female }
  sentences:
    - id: s-2210-00
      speaker: Jamal
      english: Do you have a minute?
      korean: 잠깐 시간 괜찮으세요?
      notes:
        - phrase: have a minute
          meaning: 잠깐 시간이 있다
          explanation: 꼭 1분이 아니라 '잠깐'이에요. 용건을 꺼내기 전에 먼저 물어요.
    - id: s-2210-01
      speaker: Manager
      english: Sure, come in.
      korean: 그럼요, 들어와요.
    - id: s-2210-02
      speaker: Jamal
      english: Can I have Friday off?
      korean: 금요일에 쉬어도 될까요?
      notes:
        - phrase: have Friday off
          meaning: 금요일에 쉬다
          explanation: have와 off 사이에 쉬는 날을 넣어요. 내일 쉬면 have tomorrow off예요.
    - id: s-2210-03
      speaker: Manager
      english: This Friday? We're very busy.
      korean: 이번 금요일이요? 많이 바쁜데요.
    - id: s-2210-04
      speaker: Jamal
      english: No, next Friday.
      korean: 아니요, 다음 주 금요일이요.
    - id: s-2210-05
      speaker: Jamal
      english: It's my son's first soccer game.
      korean: 아들 첫 축구 시합이거든요.
    - id: s-2210-06
      speaker: Manager
      english: Oh, then that's fine.
      korean: 아, 그럼 괜찮아요.
    - id: s-2210-07
      speaker: Manager
      english: Take lots of pictures!
      korean: 사진 많이 찍어 와요!
      notes:
        - phrase: lots of
          meaning: 많은
          explanation: a lot of와 뜻이 같고 조금 더 편한 말투예요.

- id: d-2211
  level: A1
  topic: Work
  title: A heavy box of books
  voices: { Carla: female, Ben: male }
  sentences:
    - id: s-2211-00
      speaker: Carla
      english: Ben, can you give me a hand?
      korean: 벤 씨, 좀 도와줄래요?
      notes:
        - phrase: give me a hand
          meaning: 거들어 주다
          explanation: 우리말 '손을 빌리다'와 비슷해요. 물건을 옮길 때 특히 자주 써요.
    - id: s-2211-01
      speaker: Ben
      english: Sure. What's in the box?
      korean: 그럼요. 상자에 뭐가 들었어요?
    - id: s-2211-02
      speaker: Carla
      english: New books for the store.
      korean: 매장에 놓을 새 책이요.
    - id: s-2211-03
      speaker: Ben
      english: Wow, it's heavy!
      korean: 와, 무겁네요!
    - id: s-2211-04
      speaker: Ben
      english: Where does it go?
      korean: 어디에 두는 거예요?
      notes:
        - phrase: Where does it go
          meaning: 어디에 두나요
          explanation: 물건이 주어일 때 go는 '제자리가 ~이다'라는 뜻이에요.
    - id: s-2211-05
      speaker: Carla
      english: On the third floor.
      korean: 3층에요.
    - id: s-2211-06
      speaker: Ben
      english: But there's no elevator.
      korean: 그런데 엘리베이터가 없잖아요.
    - id: s-2211-07
      speaker: Carla
      english: That's why I need you.
      korean: 그래서 벤 씨가 필요한 거예요.
      notes:
        - phrase: That's why
          meaning: 그래서 ~인 거예요
          explanation: 앞에 나온 말이 이유이고, why 뒤에는 그 결과를 말해요.
    - id: s-2211-08
      speaker: Ben
      english: All right. You take that side.
      korean: 알겠어요. 그쪽을 들어요.

- id: d-2212
  level: A1
  topic: Work
  title: My work shirt is too big
  voices: { Eli: male, Donna: female }
  sentences:
    - id: s-2212-00
      speaker: Eli
      english: This work shirt is too big.
      korean: 이 근무복 셔츠가 너무 커요.
      notes:
        - phrase: too big
          meaning: 너무 큰
          explanation: too는 지나쳐서 곤란하다는 뜻이에요. 그냥 아주 크면 very big이에요.
    - id: s-2212-01
      speaker: Donna
      english: Sorry, we only have large now.
      korean: 미안해요, 지금은 큰 것밖에 없어요.
    - id: s-2212-02
      speaker: Donna
      english: The small ones come on Monday.
      korean: 작은 건 월요일에 들어와요.
    - id: s-2212-03
      speaker: Eli
      english: Okay, I can wear this until then.
      korean: 알겠어요, 그때까지는 이걸 입을게요.

- id: d-2213
  level: A1
  topic: Work
  title: Mr. Diaz is at lunch
  voices: { Assistant: male, Caller: female }
  sentences:
    - id: s-2213-00
      speaker: Assistant
      english: Hello, Mr. Diaz's office.
      korean: 네, 디아스 씨 사무실입니다.
    - id: s-2213-01
      speaker: Caller
      english: Hi, can I speak to him?
      korean: 안녕하세요, 디아스 씨와 통화할 수 있을까요?
      notes:
        - phrase: speak to
          meaning: ~와 통화하다
          explanation: 전화를 바꿔 달라고 할 때 change는 쓰지 않아요. Can I speak to 뒤에 사람을 말해요.
    - id: s-2213-02
      speaker: Assistant
      english: I'm sorry, he's at lunch.
      korean: 죄송하지만 점심 식사 중이십니다.
      notes:
        - phrase: at lunch
          meaning: 점심 먹으러 나간
          explanation: 식사 때문에 자리에 없다는 뜻이에요. 회의 중이면 in a meeting이에요.
    - id: s-2213-03
      speaker: Assistant
      english: Who's calling, please?
      korean: 실례지만 누구시죠?
      notes:
        - phrase: Who's calling
          meaning: (전화에서) 누구세요
          explanation: 전화에서 Who are you라고 하면 무례하게 들려서 이렇게 물어요.
    - id: s-2213-04
      speaker: Caller
      english: This is his mother.
      korean: 그 애 엄마예요.
    - id: s-2213-05
      speaker: Assistant
      english: Oh, hello! Is it important?
      korean: 아, 안녕하세요! 중요한 일이세요?
    - id: s-2213-06
      speaker: Caller
      english: Yes, I have his phone.
      korean: 네, 그 애 전화기가 저한테 있어요.
    - id: s-2213-07
      speaker: Caller
      english: It's on my kitchen table.
      korean: 우리 집 식탁 위에 있네요.
    - id: s-2213-08
      speaker: Assistant
      english: Good news! He can't find it anywhere.
      korean: 다행이네요! 아무리 찾아도 없다고 하시거든요.

- id: d-2214
  level: A1
  topic: Work
  title: A job at the flower shop
  voices: { Owner: male, Hana: female }
  sentences:
    - id: s-2214-00
      speaker: Owner
      english: Hi, Hana. Please have a seat.
      korean: 안녕하세요, 하나 씨. 앉으세요.
      notes:
        - phrase: have a seat
          meaning: 앉으세요
          explanation: Sit down보다 부드럽게 자리를 권하는 말이에요.
    - id: s-2214-01
      speaker: Owner
      english: Why do you want this job?
      korean: 왜 이 일을 하고 싶으세요?
    - id: s-2214-02
      speaker: Hana
      english: I love flowers.
      korean: 꽃을 정말 좋아해요.
    - id: s-2214-03
      speaker: Hana
      english: And I like talking to people.
      korean: 사람들과 이야기하는 것도 좋아하고요.
    - id: s-2214-04
      speaker: Owner
      english: Do you have a job now?
      korean: 지금 하는 일이 있나요?
    - id: s-2214-05
      speaker: Hana
      english: Yes, I work part-time at a hotel.
      korean: 네, 호텔에서 아르바이트해요.
      notes:
        - phrase: work part-time
          meaning: 아르바이트하다
          explanation: "'아르바이트'는 독일어에서 온 말이라 영어로는 통하지 않아요."
    - id: s-2214-06
      speaker: Owner
      english: Can you drive?
      korean: 운전할 줄 아세요?
    - id: s-2214-07
      speaker: Hana
      english: Yes, but I don't have a car.
      korean: 네, 그런데 차는 없어요.
    - id: s-2214-08
      speaker: Owner
      english: That's okay. We have a truck.
      korean: 괜찮아요. 가게에 트럭이 있어요.
    - id: s-2214-09
      speaker: Owner
      english: Can you work on Saturdays?
      korean: 토요일마다 일할 수 있어요?
      notes:
        - phrase: on Saturdays
          meaning: 토요일마다
          explanation: 요일에 s를 붙이면 매주 그 요일이라는 뜻이 돼요.
    - id: s-2214-10
      speaker: Hana
      english: Only in the morning.
      korean: 오전에만 돼요.
    - id: s-2214-11
      speaker: Owner
      english: Good, we're busy in the morning.
      korean: 좋아요, 오전이 바쁘거든요.
    - id: s-2214-12
      speaker: Owner
      english: Any questions for me?
      korean: 저한테 궁금한 거 있어요?
      notes:
        - phrase: Any questions
          meaning: 질문 있나요
          explanation: 말할 때는 앞의 Do you have를 자주 빼요.
    - id: s-2214-13
      speaker: Hana
      english: Yes. Can I move those roses?
      korean: 네. 저 장미 좀 옮겨도 될까요?
    - id: s-2214-14
      speaker: Hana
      english: It's too hot by that window.
      korean: 저 창가는 너무 더워요.
    - id: s-2214-15
      speaker: Owner
      english: You're right! You have a good eye.
      korean: 그러네요! 눈썰미가 좋으시네요.
      notes:
        - phrase: have a good eye
          meaning: 눈썰미가 있다
          explanation: 시력이 아니라 알아보는 눈을 칭찬하는 말이에요. 이때 eye는 단수로 써요.
    - id: s-2214-16
      speaker: Owner
      english: When can you start?
      korean: 언제부터 나올 수 있어요?
    - id: s-2214-17
      speaker: Hana
      english: How about this Saturday?
      korean: 이번 토요일은 어떠세요?

- id: d-2215
  level: A1
  topic: Work
  title: No work on Monday
  voices: { Wes: male, Priya: female }
  sentences:
    - id: s-2215-00
      speaker: Wes
      english: See you on Monday!
      korean: 월요일에 봐요!
    - id: s-2215-01
      speaker: Priya
      english: Monday's a holiday, remember?
      korean: 월요일은 공휴일이잖아요.
      notes:
        - phrase: holiday
          meaning: 공휴일
          explanation: 미국에서 holiday는 주로 공휴일이나 명절이에요. 개인 휴가는 vacation이에요.
    - id: s-2215-02
      speaker: Wes
      english: Really? That's the best news all week!
      korean: 정말요? 이번 주 최고의 소식이네요!

- id: d-2216
  level: A1
  topic: Work
  title: The office is too cold
  voices: { Gina: female, Tom: male }
  sentences:
    - id: s-2216-00
      speaker: Tom
      english: Why are you wearing a coat?
      korean: 왜 코트를 입고 있어요?
    - id: s-2216-01
      speaker: Tom
      english: It's July!
      korean: 7월인데요!
    - id: s-2216-02
      speaker: Gina
      english: It's so cold in here.
      korean: 이 안이 너무 추워요.
      notes:
        - phrase: in here
          meaning: 이 안은
          explanation: 바깥과 달리 지금 있는 실내가 그렇다는 느낌을 줘요.
    - id: s-2216-03
      speaker: Gina
      english: I sit under the air conditioner.
      korean: 제 자리가 에어컨 밑이거든요.
      notes:
        - phrase: air conditioner
          meaning: 에어컨
          explanation: 미국에서는 '에어컨'으로 줄이지 않아요. 짧게는 AC라고 해요.
    - id: s-2216-04
      speaker: Tom
      english: Really? My desk is always hot.
      korean: 정말요? 제 자리는 늘 더운데요.
    - id: s-2216-05
      speaker: Gina
      english: Do you want to change seats?
      korean: 자리 바꿀래요?
      notes:
        - phrase: change seats
          meaning: 자리를 바꾸다
          explanation: 자리 두 개가 오가는 일이라 seats를 복수로 써요.
    - id: s-2216-06
      speaker: Tom
      english: Yes! Let's do it now.
      korean: 좋아요! 지금 바로 바꿔요.

- id: d-2217
  level: A1
  topic: Work
  title: Chairs for twelve people
  voices: { Andre: male, Molly: female }
  sentences:
    - id: s-2217-00
      speaker: Andre
      english: How many people are coming today?
      korean: 오늘 몇 명 와요?
    - id: s-2217-01
      speaker: Molly
      english: Eight from our team.
      korean: 우리 팀에서 여덟 명이요.
    - id: s-2217-02
      speaker: Molly
      english: And four from the Chicago office.
      korean: 그리고 시카고 지사에서 네 명이요.
    - id: s-2217-03
      speaker: Andre
      english: We only have ten chairs.
      korean: 의자가 열 개밖에 없는데요.
      notes:
        - phrase: only have
          meaning: ~밖에 없다
          explanation: 우리말은 '없다'로 끝나지만 영어는 not 없이 긍정문으로 말해요.
    - id: s-2217-04
      speaker: Molly
      english: Then we need two more.
      korean: 그럼 두 개 더 필요하네요.
      notes:
        - phrase: two more
          meaning: 두 개 더
          explanation: 숫자를 more 앞에 둬요. more two라고 하지 않아요.
    - id: s-2217-05
      speaker: Andre
      english: There's one in the kitchen.
      korean: 탕비실에 하나 있어요.
    - id: s-2217-06
      speaker: Molly
      english: Good. Get that one.
      korean: 좋아요. 그거 가져오세요.
    - id: s-2217-07
      speaker: Molly
      english: I'm speaking, so I can stand.
      korean: 저는 발표하니까 서 있으면 돼요.

- id: d-2218
  level: A1
  topic: Work
  title: My card is at home
  voices: { Jisu: female, Guard: male }
  sentences:
    - id: s-2218-00
      speaker: Jisu
      english: Excuse me, I can't get in.
      korean: 저기요, 못 들어가고 있어요.
      notes:
        - phrase: get in
          meaning: 안으로 들어가다
          explanation: t가 부드러워져서 '게린'처럼 들려요.
    - id: s-2218-01
      speaker: Guard
      english: Do you have your ID card?
      korean: 사원증 있으세요?
    - id: s-2218-02
      speaker: Jisu
      english: No, it's in my other bag.
      korean: 아니요, 다른 가방에 있어요.
    - id: s-2218-03
      speaker: Guard
      english: What's your last name?
      korean: 성이 어떻게 되세요?
      notes:
        - phrase: last name
          meaning: 성
          explanation: 영어 이름은 성이 맨 뒤에 와서 last name이에요. 이름은 first name이에요.
    - id: s-2218-04
      speaker: Jisu
      english: Kim. I work on the fifth floor.
      korean: 김이요. 5층에서 일해요.
    - id: s-2218-05
      speaker: Guard
      english: We have six Kims on that floor.
      korean: 그 층에 김씨가 여섯 분 계시네요.
    - id: s-2218-06
      speaker: Jisu
      english: That's me, in the second photo.
      korean: 두 번째 사진이 저예요.
    - id: s-2218-07
      speaker: Guard
      english: Okay, use this card for today.
      korean: 네, 오늘은 이 카드를 쓰세요.
      notes:
        - phrase: for today
          meaning: 오늘 하루는
          explanation: for를 붙이면 오늘만 임시로 그렇게 한다는 느낌이에요.

- id: d-2219
  level: A1
  topic: Work
  title: Good work on the report
  voices: { Boss: female, Ian: male }
  sentences:
    - id: s-2219-00
      speaker: Boss
      english: Ian, is this your report?
      korean: 이언 씨, 이거 이언 씨 보고서예요?
    - id: s-2219-01
      speaker: Ian
      english: Yes. Is something wrong?
      korean: 네. 뭐 잘못됐나요?
    - id: s-2219-02
      speaker: Boss
      english: No, it's short and easy to read.
      korean: 아니요, 짧고 읽기 쉬워요.
    - id: s-2219-03
      speaker: Boss
      english: Nice work!
      korean: 잘했어요!
      notes:
        - phrase: Nice work
          meaning: 잘했어요
          explanation: 끝낸 일을 칭찬하는 말이에요. 이 뜻의 work 앞에는 a를 붙이지 않아요.

- id: d-2220
  level: A1
  topic: Work
  title: A dog in the video meeting
  voices: { Nate: male, Claire: female, Raj: male-2 }
  sentences:
    - id: s-2220-00
      speaker: Nate
      english: Is everyone here? Let's get started.
      korean: 다 들어오셨나요? 시작하죠.
      notes:
        - phrase: get started
          meaning: 시작하다
          explanation: 회의를 열 때 자주 쓰는 말이에요. Let's start보다 말맛이 부드러워요.
    - id: s-2220-01
      speaker: Raj
      english: Wait, who's that behind you, Claire?
      korean: 잠깐만요, 클레어 씨 뒤에 누구예요?
    - id: s-2220-02
      speaker: Claire
      english: Sorry, that's my dog, Max.
      korean: 죄송해요, 저희 개 맥스예요.
    - id: s-2220-03
      speaker: Claire
      english: I'm working from home today.
      korean: 오늘 재택근무 중이거든요.
      notes:
        - phrase: working from home
          meaning: 재택근무 중인
          explanation: 집에서 회사 일을 한다고 할 때는 보통 from을 써요.
    - id: s-2220-04
      speaker: Raj
      english: He's so cute!
      korean: 너무 귀엽네요!
    - id: s-2220-05
      speaker: Nate
      english: Okay, please look at page two.
      korean: 자, 두 번째 장을 봐 주세요.
    - id: s-2220-06
      speaker: Claire
      english: I can't find page two.
      korean: 두 번째 장이 안 보이네요.
    - id: s-2220-07
      speaker: Raj
      english: What's that in his mouth?
      korean: 맥스가 입에 문 건 뭐예요?
    - id: s-2220-08
      speaker: Claire
      english: Max, no! Give it back!
      korean: 맥스, 안 돼! 이리 내!
      notes:
        - phrase: Give it back
          meaning: 돌려줘
          explanation: it은 give와 back 사이에 넣어요. '기빗 백'처럼 이어서 말해요.

- id: d-2221
  level: A1
  topic: Work
  title: Payday is tomorrow
  voices: { Luis: male, Beth: female }
  sentences:
    - id: s-2221-00
      speaker: Luis
      english: Is today payday?
      korean: 오늘 월급날이에요?
      notes:
        - phrase: payday
          meaning: 월급날
          explanation: 월급이든 주급이든 급여 받는 날은 payday예요. 보통 관사 없이 써요.
    - id: s-2221-01
      speaker: Beth
      english: No, it's tomorrow.
      korean: 아니요, 내일이에요.
    - id: s-2221-02
      speaker: Luis
      english: Then lunch is a banana again.
      korean: 그럼 점심은 또 바나나네요.

- id: d-2222
  level: A1
  topic: Work
  title: The wrong number on my card
  voices: { Theo: male, Anita: female }
  sentences:
    - id: s-2222-00
      speaker: Theo
      english: Here are your new business cards.
      korean: 새 명함 나왔어요.
      notes:
        - phrase: business cards
          meaning: 명함
          explanation: 미국에서 명함은 name card가 아니라 business card라고 해요.
    - id: s-2222-01
      speaker: Anita
      english: Oh, I like the color.
      korean: 오, 색깔 마음에 들어요.
    - id: s-2222-02
      speaker: Anita
      english: Wait, this isn't my phone number.
      korean: 잠깐, 이거 제 전화번호가 아닌데요.
    - id: s-2222-03
      speaker: Theo
      english: Are you sure?
      korean: 확실해요?
    - id: s-2222-04
      speaker: Anita
      english: Yes, mine ends in seven.
      korean: 네, 제 번호는 7로 끝나요.
      notes:
        - phrase: ends in
          meaning: ~로 끝나다
          explanation: 전화번호나 카드 번호의 끝자리를 말할 때 써요.
    - id: s-2222-05
      speaker: Theo
      english: Oh, no. That's my number.
      korean: 이런. 그거 제 번호네요.
    - id: s-2222-06
      speaker: Anita
      english: Do you want all my calls?
      korean: 제 전화 다 받아 주시게요?
    - id: s-2222-07
      speaker: Theo
      english: No! I'm getting you new ones today.
      korean: 아니요! 오늘 새로 해 드릴게요.

- id: d-2223
  level: A1
  topic: Work
  title: Closing the store
  voices: { Fran: female, Kyle: male }
  sentences:
    - id: s-2223-00
      speaker: Fran
      english: It's nine. Time to close.
      korean: 아홉 시네요. 문 닫을 시간이에요.
      notes:
        - phrase: Time to
          meaning: ~할 시간이다
          explanation: It's time to에서 It's를 뺀 말이에요. 뒤에는 동사원형이 와요.
    - id: s-2223-01
      speaker: Kyle
      english: Good. My feet hurt.
      korean: 다행이에요. 발이 아파요.
    - id: s-2223-02
      speaker: Fran
      english: Can you take out the trash?
      korean: 쓰레기 좀 내놓아 줄래요?
      notes:
        - phrase: take out the trash
          meaning: 쓰레기를 내놓다
          explanation: 모아 둔 쓰레기를 밖에 버리는 일이에요. trash에는 s를 붙이지 않아요.
    - id: s-2223-03
      speaker: Kyle
      english: Sure. What about the floor?
      korean: 네. 바닥은요?
    - id: s-2223-04
      speaker: Fran
      english: It's clean. Just turn off the lights.
      korean: 깨끗해요. 불만 꺼 줘요.
    - id: s-2223-05
      speaker: Kyle
      english: Wait, there's a man in the back.
      korean: 잠깐만요, 안쪽에 남자분이 있어요.
      notes:
        - phrase: in the back
          meaning: 안쪽에
          explanation: 가게 입구에서 먼 안쪽을 영어로는 back이라고 해요.
    - id: s-2223-06
      speaker: Kyle
      english: He's sleeping on our sofa!
      korean: 우리 소파에서 자고 있어요!
    - id: s-2223-07
      speaker: Fran
      english: Well, it's a very good sofa.
      korean: 뭐, 그 소파가 워낙 좋긴 하죠.
    - id: s-2223-08
      speaker: Fran
      english: Let's go wake him up.
      korean: 가서 깨웁시다.

- id: d-2224
  level: A1
  topic: Work
  title: A pen for a second
  voices: { Dev: male, Lucy: female }
  sentences:
    - id: s-2224-00
      speaker: Dev
      english: Can I use your pen?
      korean: 펜 좀 써도 돼요?
    - id: s-2224-01
      speaker: Lucy
      english: Sure, here you go.
      korean: 그럼요, 여기요.
      notes:
        - phrase: here you go
          meaning: 여기 있어요
          explanation: 물건을 건네면서 하는 말이에요. 어디로 가라는 뜻은 없어요.
    - id: s-2224-02
      speaker: Dev
      english: Hey, this is my pen!
      korean: 어, 이거 제 펜인데요!
    - id: s-2224-03
      speaker: Lucy
      english: Is it? It writes really well.
      korean: 그래요? 정말 잘 써지던데요.
      notes:
        - phrase: writes really well
          meaning: 아주 잘 써지다
          explanation: 펜을 주어로 해서 write라고 하면 필기감을 말할 수 있어요.

- id: d-2225
  level: A1
  topic: Work
  title: Too busy for lunch
  voices: { Marco: male, Eunji: female }
  sentences:
    - id: s-2225-00
      speaker: Marco
      english: We're going out for lunch.
      korean: 우리 점심 먹으러 나가요.
    - id: s-2225-01
      speaker: Marco
      english: Do you want to join us?
      korean: 같이 갈래요?
      notes:
        - phrase: join us
          meaning: 우리와 함께하다
          explanation: 이미 모인 자리에 초대할 때 써요. join 뒤에 with를 넣지 않아요.
    - id: s-2225-02
      speaker: Eunji
      english: I'd love to, but I can't.
      korean: 그러고 싶은데 안 되겠어요.
      notes:
        - phrase: I'd love to
          meaning: 그러고 싶어요
          explanation: 뒤에 but을 붙이면 상대가 서운하지 않게 거절할 수 있어요.
    - id: s-2225-03
      speaker: Eunji
      english: I have a lot of work.
      korean: 일이 많아요.
    - id: s-2225-04
      speaker: Marco
      english: But you have to eat!
      korean: 그래도 밥은 먹어야죠!
    - id: s-2225-05
      speaker: Eunji
      english: I have some cookies here.
      korean: 여기 쿠키가 좀 있어요.
    - id: s-2225-06
      speaker: Marco
      english: That's not lunch.
      korean: 그건 점심이 아니죠.
    - id: s-2225-07
      speaker: Marco
      english: Can I bring you some soup?
      korean: 수프라도 사다 줄까요?
    - id: s-2225-08
      speaker: Eunji
      english: Yes, please. Anything but tomato.
      korean: 네, 부탁해요. 토마토만 빼고 아무거나요.
      notes:
        - phrase: Anything but
          meaning: ~만 빼고 아무거나
          explanation: 여기서 but은 '그러나'가 아니라 '~을 빼고'예요.

- id: d-2226
  level: A1
  topic: Work
  title: Blue paint, wrong room
  voices: { Sal: male, Tess: female }
  sentences:
    - id: s-2226-00
      speaker: Sal
      english: This wall is done. Nice blue, right?
      korean: 이 벽은 다 칠했어요. 파란색 예쁘죠?
      notes:
        - phrase: is done
          meaning: 다 끝났다
          explanation: 일이나 물건이 주어일 때 done은 작업이 끝난 상태를 말해요.
    - id: s-2226-01
      speaker: Tess
      english: Sal, stop! This room is yellow.
      korean: 샐 씨, 멈춰요! 이 방은 노란색이에요.
    - id: s-2226-02
      speaker: Sal
      english: But the paper says blue.
      korean: 종이에는 파란색이라고 돼 있는데요.
      notes:
        - phrase: says
          meaning: ~라고 적혀 있다
          explanation: 종이나 표지판에 쓰인 내용도 say로 말해요.
    - id: s-2226-03
      speaker: Tess
      english: That's for the bathroom.
      korean: 그건 욕실이고요.
    - id: s-2226-04
      speaker: Sal
      english: Oh. When does the family come home?
      korean: 아. 이 집 식구들은 언제 와요?
    - id: s-2226-05
      speaker: Tess
      english: At five.
      korean: 다섯 시에요.
    - id: s-2226-06
      speaker: Sal
      english: So we have three hours.
      korean: 그럼 세 시간 남았네요.
    - id: s-2226-07
      speaker: Tess
      english: Give me a brush. Let's hurry.
      korean: 붓 하나 줘요. 서두릅시다.

- id: d-2227
  level: A1
  topic: Work
  title: One hundred new emails
  voices: { Joy: female, Carl: male }
  sentences:
    - id: s-2227-00
      speaker: Joy
      english: I have a hundred new emails.
      korean: 새 이메일이 백 통이에요.
    - id: s-2227-01
      speaker: Carl
      english: Read mine first, please.
      spoken: Reed mine first, please.
      korean: 제 것부터 읽어 주세요.
    - id: s-2227-02
      speaker: Joy
      english: What's it about?
      korean: 무슨 내용인데요?
      notes:
        - phrase: What's it about
          meaning: 무슨 내용이에요
          explanation: 메일, 회의, 책의 주제를 물을 때 써요. '와치러바웃'처럼 이어져요.
    - id: s-2227-03
      speaker: Carl
      english: We all send too many emails.
      korean: 다들 이메일을 너무 많이 보낸다는 내용이요.

- id: d-2228
  level: A1
  topic: Work
  title: A photo of the team
  voices: { Dana: female, Hugo: male, Sam: male-2 }
  sentences:
    - id: s-2228-00
      speaker: Dana
      english: We need a team photo.
      korean: 팀 사진을 찍어야 해요.
    - id: s-2228-01
      speaker: Hugo
      english: Today? My hair looks bad.
      korean: 오늘요? 저 머리가 엉망인데요.
    - id: s-2228-02
      speaker: Dana
      english: You look fine, Hugo.
      korean: 괜찮아 보여요, 휴고 씨.
      notes:
        - phrase: look fine
          meaning: 괜찮아 보이다
          explanation: look 뒤에 형용사를 바로 붙이면 '~해 보이다'가 돼요.
    - id: s-2228-03
      speaker: Sam
      english: Where do I stand?
      korean: 저는 어디에 서요?
    - id: s-2228-04
      speaker: Dana
      english: You're tall, so stand behind Hugo.
      korean: 키가 크니까 휴고 씨 뒤에 서세요.
    - id: s-2228-05
      speaker: Sam
      english: Like this?
      korean: 이렇게요?
      notes:
        - phrase: Like this
          meaning: 이렇게요
          explanation: 동작을 해 보이면서 맞는지 확인할 때 써요. 이 like는 '~처럼'이에요.
    - id: s-2228-06
      speaker: Dana
      english: Great. Say cheese!
      korean: 좋아요. 자, 웃으세요!
      notes:
        - phrase: Say cheese
          meaning: 웃으세요
          explanation: 사진 찍을 때 하는 우리말 '김치'와 같아요.
    - id: s-2228-07
      speaker: Hugo
      english: Can I see? My eyes are closed!
      korean: 봐도 돼요? 저 눈 감았잖아요!
    - id: s-2228-08
      speaker: Dana
      english: Okay, one more time.
      korean: 알겠어요, 한 번 더 찍을게요.

- id: d-2229
  level: A1
  topic: Work
  title: Is room twenty ready?
  voices: { Clerk: female, Mateo: male }
  sentences:
    - id: s-2229-00
      speaker: Clerk
      english: Mateo, is room twenty ready?
      korean: 마테오 씨, 20호실 준비됐어요?
    - id: s-2229-01
      speaker: Mateo
      english: Almost. I'm making the bed.
      korean: 거의요. 지금 침대 정리 중이에요.
      notes:
        - phrase: making the bed
          meaning: 침대를 정리하는
          explanation: 침대를 만든다는 뜻이 아니라 시트와 이불을 정돈한다는 뜻이에요.
    - id: s-2229-02
      speaker: Clerk
      english: The guests are here early.
      korean: 손님들이 일찍 오셨어요.
    - id: s-2229-03
      speaker: Clerk
      english: They have a very tired baby.
      korean: 아기가 많이 지쳐 있고요.
    - id: s-2229-04
      speaker: Mateo
      english: I still need clean towels.
      korean: 아직 새 수건이 없어요.
    - id: s-2229-05
      speaker: Clerk
      english: I can bring them. How many?
      korean: 제가 가져갈게요. 몇 장이요?
    - id: s-2229-06
      speaker: Mateo
      english: Four, and a small one for the baby.
      korean: 네 장이요. 아기용으로 작은 것도 하나요.
    - id: s-2229-07
      speaker: Clerk
      english: Okay, I'm on my way.
      korean: 네, 지금 가요.
      notes:
        - phrase: on my way
          meaning: 가는 중인
          explanation: 막 출발했거나 바로 가겠다고 알릴 때 써요.

- id: d-2230
  level: A1
  topic: Work
  title: Going home in the morning
  voices: { Nurse: male, Doctor: female }
  sentences:
    - id: s-2230-00
      speaker: Doctor
      english: Good morning! Are you going home?
      korean: 좋은 아침이에요! 퇴근하세요?
    - id: s-2230-01
      speaker: Nurse
      english: Yes, I work nights this week.
      korean: 네, 이번 주는 야간 근무예요.
      notes:
        - phrase: work nights
          meaning: 야간 근무를 하다
          explanation: 근무 시간대가 밤이라는 뜻이에요. 늦게까지 남는 야근은 work late예요.
    - id: s-2230-02
      speaker: Doctor
      english: How's the boy in room three?
      korean: 3호실 남자아이는 어때요?
    - id: s-2230-03
      speaker: Nurse
      english: Much better. He wants ice cream.
      korean: 훨씬 나아졌어요. 아이스크림 먹고 싶대요.
    - id: s-2230-04
      speaker: Doctor
      english: Great. Now go get some sleep.
      korean: 잘됐네요. 이제 가서 좀 주무세요.
      notes:
        - phrase: get some sleep
          meaning: 눈 좀 붙이다
          explanation: 피곤해 보이는 사람을 챙길 때 하는 말이에요. 여기서 sleep은 명사예요.

- id: d-2231
  level: A1
  topic: Work
  title: Picking apples on the farm
  voices: { Farmer: female, Jun: male }
  sentences:
    - id: s-2231-00
      speaker: Farmer
      english: Pick only the red apples.
      korean: 빨간 사과만 따세요.
    - id: s-2231-01
      speaker: Jun
      english: What about this one?
      korean: 이건요?
      notes:
        - phrase: What about
          meaning: ~은요?
          explanation: 앞에서 한 이야기가 다른 것에도 해당하는지 물을 때 써요.
    - id: s-2231-02
      speaker: Farmer
      english: No, it's still a little green.
      korean: 안 돼요, 아직 좀 덜 익었어요.
    - id: s-2231-03
      speaker: Jun
      english: Do they go in this box?
      korean: 이 상자에 넣으면 돼요?
    - id: s-2231-04
      speaker: Farmer
      english: Yes, but don't drop them.
      korean: 네, 그런데 떨어뜨리면 안 돼요.
    - id: s-2231-05
      speaker: Jun
      english: You're so fast!
      korean: 정말 빠르시네요!
    - id: s-2231-06
      speaker: Jun
      english: I only have five.
      korean: 저는 겨우 다섯 개예요.
    - id: s-2231-07
      speaker: Farmer
      english: Take your time. It's your first day.
      korean: 천천히 해요. 첫날이잖아요.
      notes:
        - phrase: Take your time
          meaning: 천천히 하세요
          explanation: 서두르지 않아도 된다고 안심시키는 말이에요.
    - id: s-2231-08
      speaker: Jun
      english: Can I eat one?
      korean: 하나 먹어도 돼요?
    - id: s-2231-09
      speaker: Farmer
      english: Sure. The small ones are very sweet.
      korean: 그럼요. 작은 것들이 아주 달아요.

- id: d-2232
  level: A1
  topic: Work
  title: Who is Mr. Grant?
  voices: { Paige: female, Isaac: male }
  sentences:
    - id: s-2232-00
      speaker: Paige
      english: I have a letter for Mr. Grant.
      korean: 그랜트 씨 앞으로 편지가 왔어요.
    - id: s-2232-01
      speaker: Paige
      english: Which one is he?
      korean: 어느 분이에요?
    - id: s-2232-02
      speaker: Isaac
      english: He's the man with glasses.
      korean: 안경 쓴 남자분이에요.
      notes:
        - phrase: with glasses
          meaning: 안경을 쓴
          explanation: 안경이나 수염 같은 특징은 사람 뒤에 with로 붙여요.
    - id: s-2232-03
      speaker: Paige
      english: I see three men with glasses.
      korean: 안경 쓴 남자분이 셋인데요.
    - id: s-2232-04
      speaker: Isaac
      english: The one in the green shirt.
      korean: 초록색 셔츠 입은 분이요.
    - id: s-2232-05
      speaker: Isaac
      english: But he's on the phone now.
      korean: 그런데 지금 통화 중이시네요.
      notes:
        - phrase: on the phone
          meaning: 통화 중인
          explanation: be동사와 함께 쓰면 talk 없이도 전화하고 있다는 뜻이에요.
    - id: s-2232-06
      speaker: Paige
      english: Can I leave it with you?
      korean: 여기 맡겨도 될까요?
    - id: s-2232-07
      speaker: Isaac
      english: Sure, I sit next to him.
      korean: 그럼요, 제가 옆자리예요.

- id: d-2233
  level: A1
  topic: Work
  title: Walter's last day
  voices: { Mia: female, Walter: male }
  sentences:
    - id: s-2233-00
      speaker: Mia
      english: So today's your last day.
      korean: 오늘이 마지막 출근이시네요.
    - id: s-2233-01
      speaker: Walter
      english: Yes, after thirty years.
      korean: 네, 30년을 다녔네요.
    - id: s-2233-02
      speaker: Mia
      english: How do you feel?
      korean: 기분이 어떠세요?
    - id: s-2233-03
      speaker: Walter
      english: Happy, and a little sad.
      korean: 좋기도 하고 조금 섭섭하기도 해요.
    - id: s-2233-04
      speaker: Mia
      english: This is from all of us.
      korean: 이거 저희 모두가 드리는 거예요.
      notes:
        - phrase: from all of us
          meaning: 우리 모두가 주는
          explanation: 여럿이 준비한 선물을 건넬 때 써요. all of us는 '얼러버스'처럼 이어져요.
    - id: s-2233-05
      speaker: Walter
      english: For me? Can I open it?
      korean: 저한테요? 열어 봐도 돼요?
    - id: s-2233-06
      speaker: Mia
      english: Go ahead.
      korean: 어서 열어 보세요.
      notes:
        - phrase: Go ahead
          meaning: 그렇게 하세요
          explanation: 해도 되냐는 물음에 선뜻 허락하는 대답이에요.
    - id: s-2233-07
      speaker: Walter
      english: A fishing hat! I love it.
      korean: 낚시 모자네요! 마음에 쏙 들어요.
    - id: s-2233-08
      speaker: Mia
      english: What's your plan for tomorrow?
      korean: 내일은 뭐 하실 거예요?
    - id: s-2233-09
      speaker: Walter
      english: I want to sleep late.
      korean: 늦잠을 자고 싶어요.
      notes:
        - phrase: sleep late
          meaning: 늦잠 자다
          explanation: 아침 늦게까지 잔다는 뜻이에요. 밤늦게 잠자리에 드는 것은 go to bed late예요.
    - id: s-2233-10
      speaker: Walter
      english: But I always wake up at five.
      korean: 그런데 늘 다섯 시면 눈이 떠져요.
    - id: s-2233-11
      speaker: Mia
      english: Who can I ask for help now?
      korean: 이제 전 누구한테 도와 달라고 하죠?
      notes:
        - phrase: ask for help
          meaning: 도움을 청하다
          explanation: 무언가를 달라고 할 때는 ask 뒤에 for를 붙여요.
    - id: s-2233-12
      speaker: Walter
      english: Here, take my old notebook.
      korean: 자, 제 낡은 공책 가져요.
      notes:
        - phrase: notebook
          meaning: 공책
          explanation: 보통 종이 공책을 말해요. 노트북 컴퓨터는 laptop이라고 해요.
    - id: s-2233-13
      speaker: Walter
      english: All the answers are in there.
      korean: 답은 그 안에 다 있어요.
    - id: s-2233-14
      speaker: Mia
      english: What's this number on the first page?
      korean: 첫 장에 있는 이 번호는 뭐예요?
    - id: s-2233-15
      speaker: Walter
      english: That's my home phone.
      korean: 우리 집 전화번호예요.
    - id: s-2233-16
      speaker: Walter
      english: Call me anytime.
      korean: 언제든 전화해요.
    - id: s-2233-17
      speaker: Mia
      english: Stop it. Now I'm crying.
      korean: 그러지 마세요. 눈물 나잖아요.
