- id: d-6300
  level: A2
  topic: Speaking Exams
  title: Tell me a little about yourself
  voices: { Examiner: female, Junho: male }
  sentences:
    - id: s-6300-00
      speaker: Examiner
      english: Let's start. Tell me a little about yourself.
      korean: 시작하죠. 간단히 자기소개를 해 주세요.
    - id: s-6300-01
      speaker: Junho
      english: I'm Junho, and I'm in my late twenties.
      korean: 저는 준호이고 20대 후반입니다.
      notes:
        - phrase: in my late twenties
          meaning: 20대 후반인
          explanation: 초반은 early, 중반은 mid로 바꿔요. 정확한 나이를 말하지 않아도 돼요.
    - id: s-6300-02
      speaker: Junho
      english: I work for a company that makes furniture.
      korean: 가구를 만드는 회사에 다닙니다.
      notes:
        - phrase: work for
          meaning: ~에 다니다
          explanation: 회사에 '다닌다'는 go to보다 work for나 work at으로 말해요.
    - id: s-6300-03
      speaker: Examiner
      english: What do you do there?
      korean: 거기서 어떤 일을 하나요?
    - id: s-6300-04
      speaker: Junho
      english: I test new chairs before we sell them.
      korean: 새 의자를 판매하기 전에 시험합니다.
    - id: s-6300-05
      speaker: Examiner
      english: That's interesting. Did you study that in college?
      korean: 흥미롭네요. 대학에서 그걸 공부했나요?
    - id: s-6300-06
      speaker: Junho
      english: No, I majored in history.
      korean: 아니요, 역사를 전공했습니다.
      notes:
        - phrase: majored in
          meaning: ~을 전공했다
          explanation: 동사 major 뒤에는 in이 필요해요. 재학 중이면 I'm majoring in이라고 해요.
    - id: s-6300-07
      speaker: Junho
      english: But I always liked making things with my hands.
      korean: 하지만 손으로 뭔가 만드는 걸 늘 좋아했습니다.
    - id: s-6300-08
      speaker: Examiner
      english: How would your friends describe you?
      korean: 친구들은 본인을 어떤 사람이라고 할까요?
    - id: s-6300-09
      speaker: Junho
      english: They'd say I'm shy at first.
      korean: 처음에는 낯을 가린다고 할 겁니다.
      notes:
        - phrase: shy at first
          meaning: 처음엔 낯을 가리는
          explanation: at first에는 나중에는 달라진다는 뜻이 담겨 있어요.
    - id: s-6300-10
      speaker: Junho
      english: But when I know you, I talk a lot.
      korean: 하지만 친해지면 말을 많이 합니다.

- id: d-6301
  level: A2
  topic: Speaking Exams
  title: May I start my answer again?
  voices: { Yeji: female, Examiner: male }
  sentences:
    - id: s-6301-00
      speaker: Yeji
      english: Sorry, I got mixed up. Can I start over?
      korean: 죄송합니다, 헷갈렸습니다. 처음부터 다시 해도 될까요?
      notes:
        - phrase: start over
          meaning: 처음부터 다시 하다
          explanation: 미국 영어에서 over는 '다시'라는 뜻으로도 쓰여요.
    - id: s-6301-01
      speaker: Examiner
      english: Of course, you still have plenty of time.
      korean: 그럼요, 아직 시간이 충분해요.

- id: d-6302
  level: A2
  topic: Speaking Exams
  title: Choosing topics on the survey
  voices: { Tutor: male, Sohee: female }
  sentences:
    - id: s-6302-00
      speaker: Tutor
      english: Before the test, you'll fill out a survey.
      korean: 시험 전에 설문을 작성하게 될 거예요.
      notes:
        - phrase: fill out a survey
          meaning: 설문을 작성하다
          explanation: 양식의 칸을 채우는 '작성'은 write가 아니라 fill out이에요.
    - id: s-6302-01
      speaker: Tutor
      english: Many of the questions come from your choices.
      korean: 문제 중 상당수가 고른 항목에서 나와요.
    - id: s-6302-02
      speaker: Sohee
      english: My friend told me to choose jogging and camping.
      korean: 친구가 조깅이랑 캠핑을 고르라고 했어요.
    - id: s-6302-03
      speaker: Tutor
      english: Do you ever go camping?
      korean: 캠핑을 가기는 하세요?
      notes:
        - phrase: Do you ever
          meaning: ~하기는 하나요?
          explanation: 가끔이라도 하는지 묻는 말이에요. 과거 경험을 묻는 Have you ever와 달라요.
    - id: s-6302-04
      speaker: Sohee
      english: No, I'm afraid of bugs.
      korean: 아니요, 벌레가 무서워요.
    - id: s-6302-05
      speaker: Tutor
      english: Then what will you say for two minutes?
      korean: 그럼 2분 동안 무슨 말을 하실 거예요?
    - id: s-6302-06
      speaker: Sohee
      english: I was going to make up a story.
      korean: 이야기를 지어내려고 했어요.
      notes:
        - phrase: was going to
          meaning: ~하려고 했다
          explanation: 원래 계획이었지만 이제는 바뀌었거나 흔들릴 때 써요.
    - id: s-6302-07
      speaker: Tutor
      english: That's hard, even in your own language.
      korean: 그건 모국어로 해도 어려워요.
    - id: s-6302-08
      speaker: Tutor
      english: What do you really do after work?
      korean: 퇴근하고 실제로는 뭘 하세요?
    - id: s-6302-09
      speaker: Sohee
      english: I bake bread and watch cooking shows.
      korean: 빵을 굽고 요리 프로그램을 봐요.
    - id: s-6302-10
      speaker: Sohee
      english: I could talk about bread for hours.
      korean: 빵 얘기라면 몇 시간이고 할 수 있어요.
      notes:
        - phrase: for hours
          meaning: 몇 시간이고
          explanation: 숫자 없이 복수형만 쓰면 아주 오래라는 느낌이에요.
    - id: s-6302-11
      speaker: Tutor
      english: Then let's choose cooking and forget about camping.
      korean: 그럼 요리를 고르고 캠핑은 잊어버리죠.

- id: d-6303
  level: A2
  topic: Speaking Exams
  title: "Role-play: calling a swimming pool"
  voices: { Examiner: male, Dain: female }
  sentences:
    - id: s-6303-00
      speaker: Examiner
      english: You want to take swimming lessons.
      korean: 수영 강습을 받고 싶은 상황이에요.
    - id: s-6303-01
      speaker: Examiner
      english: Call the pool and ask some questions.
      korean: 수영장에 전화해서 몇 가지 질문을 하세요.
    - id: s-6303-02
      speaker: Dain
      english: Hi, I'm calling about your swimming lessons.
      korean: 안녕하세요, 수영 강습 때문에 전화드렸어요.
      notes:
        - phrase: I'm calling about
          meaning: ~ 때문에 전화했어요
          explanation: 전화 역할극의 첫 문장으로 좋아요. 용건을 about 뒤에 바로 말해요.
    - id: s-6303-03
      speaker: Dain
      english: Do you have a class for beginners?
      korean: 초보자 반이 있나요?
    - id: s-6303-04
      speaker: Examiner
      english: Yes, on Tuesday and Thursday evenings.
      korean: 네, 화요일과 목요일 저녁에 있어요.
    - id: s-6303-05
      speaker: Dain
      english: How many people are in each class?
      korean: 한 반에 몇 명인가요?
    - id: s-6303-06
      speaker: Examiner
      english: There are eight at most.
      korean: 많아야 여덟 명이에요.
      notes:
        - phrase: at most
          meaning: 많아야
          explanation: 최대치를 말해요. 반대로 '적어도'는 at least예요.
    - id: s-6303-07
      speaker: Dain
      english: Is there anything I need to bring?
      korean: 제가 가져가야 할 게 있나요?
      notes:
        - phrase: Is there anything
          meaning: ~할 게 있나요?
          explanation: 뒤에 I need to know처럼 붙이면 어느 역할극에나 쓸 수 있는 질문이 돼요.
    - id: s-6303-08
      speaker: Examiner
      english: Just a swimsuit, a cap, and a towel.
      korean: 수영복, 수영모, 수건만 있으면 돼요.
    - id: s-6303-09
      speaker: Dain
      english: Great, I'd like to sign up for next month.
      korean: 좋네요, 다음 달 강습을 신청하고 싶어요.
      notes:
        - phrase: sign up for
          meaning: ~을 신청하다
          explanation: 강좌나 행사에 이름을 올릴 때 써요. register for보다 편한 말이에요.
    - id: s-6303-10
      speaker: Examiner
      english: Thank you. Let's move on to the next task.
      korean: 고맙습니다. 다음 문제로 넘어가죠.

- id: d-6304
  level: A2
  topic: Speaking Exams
  title: Describing a busy market
  voices: { Examiner: female, Seojun: male }
  sentences:
    - id: s-6304-00
      speaker: Examiner
      english: Describe this picture in as much detail as possible.
      korean: 이 사진을 최대한 자세히 묘사해 주세요.
    - id: s-6304-01
      speaker: Seojun
      english: This picture was taken at an outdoor market.
      korean: 이 사진은 야외 시장에서 찍은 것입니다.
      notes:
        - phrase: was taken at
          meaning: ~에서 찍혔다
          explanation: 사진이 주어라서 수동태로 말해요. 장소를 밝히는 첫 문장에 알맞아요.
    - id: s-6304-02
      speaker: Seojun
      english: In the middle, a woman is selling fruit.
      korean: 가운데에서는 한 여자가 과일을 팔고 있습니다.
    - id: s-6304-03
      speaker: Seojun
      english: She's handing a bag to an old man.
      korean: 여자는 노인에게 봉지를 건네고 있습니다.
      notes:
        - phrase: handing
          meaning: 건네고 있는
          explanation: hand를 동사로 쓰면 손으로 직접 준다는 뜻이에요.
    - id: s-6304-04
      speaker: Seojun
      english: On the left, some people are waiting in line.
      korean: 왼쪽에는 몇 사람이 줄을 서서 기다리고 있습니다.
    - id: s-6304-05
      speaker: Seojun
      english: In the background, I can see tall buildings.
      korean: 뒤쪽으로는 높은 건물들이 보입니다.
      notes:
        - phrase: In the background
          meaning: 배경에는
          explanation: 사진에서 멀리 보이는 부분이에요. 가까운 앞쪽은 in the foreground라고 해요.
    - id: s-6304-06
      speaker: Examiner
      english: What time of year do you think it is?
      korean: 어느 계절인 것 같나요?
    - id: s-6304-07
      speaker: Seojun
      english: It's probably winter, because everyone is wearing coats.
      korean: 모두 외투를 입고 있어서 아마 겨울인 것 같습니다.

- id: d-6305
  level: A2
  topic: Speaking Exams
  title: Three questions about travel
  voices: { Examiner: male, Harin: female }
  sentences:
    - id: s-6305-00
      speaker: Examiner
      english: You said that you enjoy traveling.
      korean: 여행을 좋아한다고 하셨죠.
    - id: s-6305-01
      speaker: Examiner
      english: Where do you usually go?
      korean: 보통 어디로 가나요?
    - id: s-6305-02
      speaker: Harin
      english: I like small towns by the sea.
      korean: 바닷가의 작은 마을을 좋아합니다.
    - id: s-6305-03
      speaker: Harin
      english: They're quieter and cheaper than big cities.
      korean: 대도시보다 조용하고 저렴합니다.
    - id: s-6305-04
      speaker: Examiner
      english: What do you do before a trip?
      korean: 여행 전에는 무엇을 하나요?
    - id: s-6305-05
      speaker: Harin
      english: I check the weather and book a room.
      korean: 날씨를 확인하고 방을 예약합니다.
      notes:
        - phrase: book a room
          meaning: 방을 예약하다
          explanation: book은 동사로 '예약하다'예요. 표나 비행기에도 써요.
    - id: s-6305-06
      speaker: Harin
      english: But I always pack at the last minute.
      korean: 하지만 짐은 늘 막판에 쌉니다.
      notes:
        - phrase: at the last minute
          meaning: 막판에
          explanation: 정말 1분 전이 아니라 더 미룰 수 없는 때를 뜻해요.
    - id: s-6305-07
      speaker: Examiner
      english: Now tell me about a trip you'll never forget.
      korean: 이제 절대 잊지 못할 여행에 대해 말해 주세요.
    - id: s-6305-08
      speaker: Harin
      english: Two years ago, I visited an island by myself.
      korean: 2년 전에 혼자 섬에 갔습니다.
      notes:
        - phrase: by myself
          meaning: 혼자서
          explanation: 동행이 없을 때도, 남의 도움 없이 했을 때도 써요.
    - id: s-6305-09
      speaker: Harin
      english: I fell asleep on the beach and missed the last boat.
      korean: 해변에서 잠이 들어 마지막 배를 놓쳤습니다.
      notes:
        - phrase: fell asleep
          meaning: 잠들었다
          explanation: 잠에 빠지는 순간을 말해요. 자는 상태를 뜻하는 sleep과 달라요.
    - id: s-6305-10
      speaker: Examiner
      english: Oh no, what did you do?
      korean: 저런, 어떻게 했나요?
    - id: s-6305-11
      speaker: Harin
      english: There was no hotel, so I almost cried.
      korean: 호텔이 없어서 울 뻔했습니다.
      notes:
        - phrase: almost cried
          meaning: 울 뻔했다
          explanation: almost 뒤에 과거형을 쓰면 실제로는 하지 않았다는 뜻이에요.
    - id: s-6305-12
      speaker: Harin
      english: Luckily, an old woman let me stay with her.
      korean: 다행히 한 할머니가 댁에서 재워 주셨습니다.
      notes:
        - phrase: Luckily
          meaning: 다행히
          explanation: 경험담에서 문제가 풀리기 시작하는 대목을 알려 줘요.
    - id: s-6305-13
      speaker: Harin
      english: She even made fish soup for me.
      korean: 생선국까지 끓여 주셨습니다.
    - id: s-6305-14
      speaker: Examiner
      english: Did you ever see her again?
      korean: 그분을 다시 만난 적이 있나요?
    - id: s-6305-15
      speaker: Harin
      english: Yes, I go back every summer.
      korean: 네, 여름마다 다시 갑니다.
    - id: s-6305-16
      speaker: Harin
      english: That's why this trip is so special to me.
      korean: 그래서 이 여행이 저에게 아주 특별합니다.

- id: d-6306
  level: A2
  topic: Speaking Exams
  title: Reading an announcement aloud
  voices: { Teacher: female, Minjae: male }
  sentences:
    - id: s-6306-00
      speaker: Teacher
      english: Read this store announcement out loud, please.
      korean: 이 매장 안내문을 소리 내어 읽어 보세요.
      notes:
        - phrase: out loud
          meaning: 소리 내어
          explanation: 크게 외치라는 게 아니라 속으로 읽지 말라는 뜻이에요.
    - id: s-6306-01
      speaker: Minjae
      english: Attention, shoppers, we will close in ten minutes.
      korean: 고객 여러분께 알립니다. 10분 뒤에 영업을 마칩니다.
    - id: s-6306-02
      speaker: Minjae
      english: Today, bread, milk, and eggs are on sale.
      korean: 오늘은 빵, 우유, 달걀을 할인합니다.
    - id: s-6306-03
      speaker: Teacher
      english: That was clear, but it was too fast.
      korean: 또렷했지만 너무 빨랐어요.
    - id: s-6306-04
      speaker: Minjae
      english: I was worried about the time.
      korean: 시간이 걱정돼서요.
    - id: s-6306-05
      speaker: Teacher
      english: You had twenty seconds left, so slow down.
      korean: 20초나 남았으니까 속도를 늦추세요.
      notes:
        - phrase: twenty seconds left
          meaning: 20초 남은
          explanation: left를 수량 뒤에 놓으면 '남아 있는'이라는 뜻이에요.
    - id: s-6306-06
      speaker: Teacher
      english: And pause a little at every comma.
      korean: 그리고 쉼표마다 살짝 쉬세요.
      notes:
        - phrase: pause
          meaning: 잠깐 멈추다
          explanation: 곧 다시 이어 갈 때 써요. 자세를 뜻하는 pose와 모음이 달라요.
    - id: s-6306-07
      speaker: Minjae
      english: Okay, I'll read it one more time.
      korean: 네, 한 번 더 읽을게요.

- id: d-6307
  level: A2
  topic: Speaking Exams
  title: A morning person or a night person?
  voices: { Examiner: male, Bomi: female }
  sentences:
    - id: s-6307-00
      speaker: Examiner
      english: Do you prefer studying in the morning or at night?
      korean: 아침과 밤 중 언제 공부하는 걸 더 좋아하나요?
    - id: s-6307-01
      speaker: Bomi
      english: At night, because I'm not a morning person.
      korean: 아침형 인간이 아니라서 밤이 좋습니다.
      notes:
        - phrase: a morning person
          meaning: 아침형 인간
          explanation: 명사 뒤에 person을 붙여 성향을 말해요. a dog person은 개를 좋아하는 사람이에요.
    - id: s-6307-02
      speaker: Bomi
      english: Also, the house is quiet after my kids go to bed.
      korean: 또 아이들이 자고 나면 집이 조용합니다.

- id: d-6308
  level: A2
  topic: Speaking Exams
  title: A gift I still use
  voices: { Examiner: female, Taemin: male }
  sentences:
    - id: s-6308-00
      speaker: Examiner
      english: Tell me about a special gift you received.
      korean: 받았던 특별한 선물에 대해 말해 주세요.
    - id: s-6308-01
      speaker: Taemin
      english: When I got my first job, Dad gave me a watch.
      korean: 첫 직장을 구했을 때 아버지가 시계를 주셨습니다.
    - id: s-6308-02
      speaker: Taemin
      english: It wasn't new. It was his own watch.
      korean: 새것이 아니었습니다. 아버지가 차시던 시계였습니다.
    - id: s-6308-03
      speaker: Examiner
      english: How did you feel at the time?
      korean: 그때 기분이 어땠나요?
      notes:
        - phrase: at the time
          meaning: 그 당시에
          explanation: 이야기 속 과거의 시점을 가리켜요. 제시간을 뜻하는 on time과 구별하세요.
    - id: s-6308-04
      speaker: Taemin
      english: I was really touched.
      korean: 정말 감동했습니다.
      notes:
        - phrase: touched
          meaning: 감동한
          explanation: 마음이 뭉클할 때 써요. 실력에 감탄했을 때는 impressed예요.
    - id: s-6308-05
      speaker: Taemin
      english: He doesn't often show his feelings.
      korean: 아버지는 감정을 잘 드러내지 않으십니다.
    - id: s-6308-06
      speaker: Examiner
      english: Do you still wear it?
      korean: 지금도 차나요?
    - id: s-6308-07
      speaker: Taemin
      english: Yes, it's two minutes slow, but I wear it daily.
      korean: 네, 2분 느리지만 매일 찹니다.
      notes:
        - phrase: two minutes slow
          meaning: 2분 느린
          explanation: 시계가 빠를 때는 two minutes fast라고 해요.

- id: d-6309
  level: A2
  topic: Speaking Exams
  title: Leave a message for your friend
  voices: { Examiner: male, Suji: female }
  sentences:
    - id: s-6309-00
      speaker: Examiner
      english: You'll be late for a concert, so leave a message.
      korean: 콘서트에 늦게 됐으니 메시지를 남기세요.
    - id: s-6309-01
      speaker: Suji
      english: Hi, Tom, I'm sorry, but I'm running late.
      korean: 안녕, 톰, 미안한데 나 좀 늦어.
      notes:
        - phrase: running late
          meaning: 예정보다 늦어지는
          explanation: 뛰고 있다는 뜻이 아니라 일정이 밀리고 있다는 말이에요.
    - id: s-6309-02
      speaker: Suji
      english: My bus broke down on the bridge.
      korean: 버스가 다리 위에서 고장 났어.
    - id: s-6309-03
      speaker: Suji
      english: Why don't you go in without me?
      korean: 나 기다리지 말고 먼저 들어가는 게 어때?
      notes:
        - phrase: Why don't you
          meaning: ~하는 게 어때?
          explanation: 이유를 묻는 게 아니라 제안이에요. 대안을 내는 문제에 요긴해요.
    - id: s-6309-04
      speaker: Suji
      english: Call me back when you get this.
      korean: 이거 들으면 전화해 줘.

- id: d-6310
  level: A2
  topic: Speaking Exams
  title: Keep the story in the past
  voices: { Tutor: female, Gunwoo: male }
  sentences:
    - id: s-6310-00
      speaker: Tutor
      english: I listened to your answer about your birthday.
      korean: 생일에 대한 답변을 들어 봤어요.
    - id: s-6310-01
      speaker: Gunwoo
      english: How was it? Please be honest.
      korean: 어땠어요? 솔직하게 말해 주세요.
    - id: s-6310-02
      speaker: Tutor
      english: The story was fun, but you forgot the past tense.
      korean: 이야기는 재미있었는데 과거 시제를 잊으셨어요.
      notes:
        - phrase: the past tense
          meaning: 과거 시제
          explanation: tense는 문법의 '시제'예요. 현재 시제는 the present tense라고 해요.
    - id: s-6310-03
      speaker: Gunwoo
      english: I know the rules, but I forget when I speak.
      korean: 규칙은 아는데 말할 때는 잊어버려요.
    - id: s-6310-04
      speaker: Tutor
      english: Start with a time, like last year.
      korean: "'작년'처럼 때를 나타내는 말로 시작하세요."
    - id: s-6310-05
      speaker: Tutor
      english: It will help you remember.
      korean: 그러면 기억하는 데 도움이 될 거예요.
      notes:
        - phrase: help you remember
          meaning: 기억하게 도와주다
          explanation: help와 사람 뒤에는 to 없이 동사를 바로 써도 돼요.
    - id: s-6310-06
      speaker: Gunwoo
      english: Last year, my friends came to my house.
      korean: 작년에 친구들이 우리 집에 왔어요.
    - id: s-6310-07
      speaker: Gunwoo
      english: They brought a cake, and we sang together.
      korean: 친구들이 케이크를 가져왔고 우리는 함께 노래했어요.
      notes:
        - phrase: brought
          meaning: 가져왔다
          explanation: bring의 과거형이에요. r을 빼먹으면 '샀다'는 뜻의 bought가 돼요.
    - id: s-6310-08
      speaker: Tutor
      english: Good. And how did the night end?
      korean: 좋아요. 그날 밤은 어떻게 끝났나요?
    - id: s-6310-09
      speaker: Gunwoo
      english: We stayed up late and had a great time.
      korean: 늦게까지 안 자고 즐겁게 놀았어요.
      notes:
        - phrase: had a great time
          meaning: 즐겁게 놀았다
          explanation: 어른이 '놀았다'고 할 때는 played보다 이 표현이 자연스러워요.
    - id: s-6310-10
      speaker: Tutor
      english: Every verb was right that time.
      korean: 이번에는 동사가 전부 맞았어요.

- id: d-6311
  level: A2
  topic: Speaking Exams
  title: Plan a day for a visitor
  voices: { Examiner: female, Hojin: male, Marco: male-2 }
  sentences:
    - id: s-6311-00
      speaker: Examiner
      english: A friend is visiting your city for one day.
      korean: 친구가 하루 동안 여러분의 도시를 방문해요.
    - id: s-6311-01
      speaker: Examiner
      english: Look at these ideas and make a plan together.
      korean: 이 제안들을 보고 함께 계획을 세우세요.
    - id: s-6311-02
      speaker: Hojin
      english: Shall we start with the morning?
      korean: 오전부터 시작할까요?
      notes:
        - phrase: Shall we
          meaning: 우리 ~할까요?
          explanation: 짝과 하는 과제에서 대화를 먼저 열기 좋은 말이에요.
    - id: s-6311-03
      speaker: Marco
      english: Sure. How about going to the art museum?
      korean: 좋아요. 미술관에 가는 건 어때요?
      notes:
        - phrase: How about going
          meaning: 가는 게 어때요?
          explanation: How about 뒤에 동사를 쓸 때는 -ing를 붙여요.
    - id: s-6311-04
      speaker: Hojin
      english: Good idea, it's less crowded in the morning.
      korean: 좋은 생각이에요, 오전에는 덜 붐비잖아요.
      notes:
        - phrase: less crowded
          meaning: 덜 붐비는
          explanation: 형용사 앞에 less를 붙이면 more와 반대 방향의 비교가 돼요.
    - id: s-6311-05
      speaker: Marco
      english: Then we could have lunch at the fish market.
      korean: 그다음에 수산 시장에서 점심을 먹어도 되고요.
    - id: s-6311-06
      speaker: Hojin
      english: I agree. The food there is really fresh.
      korean: 동의해요. 거기 음식은 정말 신선해요.
      notes:
        - phrase: I agree
          meaning: 동의해요
          explanation: agree는 동사라서 I am agree라고 하지 않아요.
    - id: s-6311-07
      speaker: Marco
      english: In the afternoon, let's climb the mountain.
      korean: 오후에는 산에 올라가요.
    - id: s-6311-08
      speaker: Hojin
      english: Hmm, I'm not sure about that.
      korean: 음, 그건 잘 모르겠어요.
      notes:
        - phrase: I'm not sure about that
          meaning: 그건 좀 아닌 것 같아요
          explanation: 모른다는 형식을 빌린 부드러운 반대예요. 이어서 이유를 말해요.
    - id: s-6311-09
      speaker: Hojin
      english: It takes four hours, and he'll be tired.
      korean: 네 시간이 걸려서 친구가 피곤할 거예요.
    - id: s-6311-10
      speaker: Marco
      english: That's true. What do you suggest?
      korean: 그렇네요. 뭘 하면 좋을까요?
    - id: s-6311-11
      speaker: Hojin
      english: A boat trip would be more relaxing.
      korean: 유람선을 타는 게 더 편할 거예요.
    - id: s-6311-12
      speaker: Marco
      english: And he can see the mountain from the boat.
      korean: 그리고 배에서 산도 볼 수 있고요.
    - id: s-6311-13
      speaker: Examiner
      english: You have thirty seconds to decide.
      korean: 결정할 시간이 30초 남았어요.
    - id: s-6311-14
      speaker: Hojin
      english: So it's the museum, the market, and the boat.
      korean: 그럼 미술관, 시장, 유람선이네요.
    - id: s-6311-15
      speaker: Marco
      english: Yes, that sounds like a plan.
      korean: 네, 그렇게 하면 되겠네요.
      notes:
        - phrase: sounds like a plan
          meaning: 그렇게 하면 되겠네요
          explanation: 상대가 정리한 계획에 찬성하며 의논을 마칠 때 써요.
    - id: s-6311-16
      speaker: Examiner
      english: Thank you, that's all for this part.
      korean: 고맙습니다, 이 파트는 여기까지예요.

- id: d-6312
  level: A2
  topic: Speaking Exams
  title: A surprise question on recycling
  voices: { Examiner: male, Nayun: female }
  sentences:
    - id: s-6312-00
      speaker: Examiner
      english: How do you recycle at home?
      korean: 집에서 재활용을 어떻게 하나요?
    - id: s-6312-01
      speaker: Nayun
      english: Oh, I didn't expect that question.
      korean: 아, 그 질문은 예상하지 못했습니다.
    - id: s-6312-02
      speaker: Nayun
      english: Well, we separate paper, plastic, and glass.
      spoken: Well, we separait paper, plastic, and glass.
      korean: 음, 저희는 종이, 플라스틱, 유리를 분리합니다.
      notes:
        - phrase: separate
          meaning: 분리하다
          explanation: 동사일 때는 끝을 '레이트'로, 형용사일 때는 '럿'에 가깝게 읽어요.
    - id: s-6312-03
      speaker: Nayun
      english: I wash the bottles and take off the labels.
      korean: 병은 씻고 라벨을 뗍니다.
    - id: s-6312-04
      speaker: Examiner
      english: And when do you take everything out?
      korean: 그럼 그걸 언제 다 내놓나요?
      notes:
        - phrase: take everything out
          meaning: 전부 내다 놓다
          explanation: 쓰레기를 집 밖에 내놓는 것은 take out이에요.
    - id: s-6312-05
      speaker: Nayun
      english: In my building, we can only do it on Sundays.
      korean: 저희 건물에서는 일요일에만 할 수 있습니다.
    - id: s-6312-06
      speaker: Nayun
      english: My husband and I take turns.
      korean: 남편과 제가 번갈아 합니다.
      notes:
        - phrase: take turns
          meaning: 번갈아 하다
          explanation: 차례가 여러 번 돌아오니 turns라고 복수로 말해요.

- id: d-6313
  level: A2
  topic: Speaking Exams
  title: Everyone is talking at once
  voices: { Inho: male, Staff: female }
  sentences:
    - id: s-6313-00
      speaker: Inho
      english: Will everyone in this room speak at the same time?
      korean: 이 방에 있는 사람들이 다 동시에 말하나요?
    - id: s-6313-01
      speaker: Staff
      english: Yes, so it can get pretty noisy.
      korean: 네, 그래서 꽤 시끄러워질 수 있어요.
      notes:
        - phrase: pretty noisy
          meaning: 꽤 시끄러운
          explanation: 형용사 앞의 pretty는 '예쁜'이 아니라 '꽤'예요.
    - id: s-6313-02
      speaker: Inho
      english: Should I speak louder than the others?
      korean: 다른 사람들보다 크게 말해야 하나요?
    - id: s-6313-03
      speaker: Staff
      english: No, just keep the microphone close to your mouth.
      korean: 아니요, 마이크만 입 가까이에 두세요.

- id: d-6314
  level: A2
  topic: Speaking Exams
  title: The coffee shop I always go to
  voices: { Examiner: female, Dongha: male }
  sentences:
    - id: s-6314-00
      speaker: Examiner
      english: Tell me about a coffee shop you often visit.
      korean: 자주 가는 커피숍에 대해 말해 주세요.
    - id: s-6314-01
      speaker: Dongha
      english: There's a tiny one across from my apartment.
      korean: 저희 아파트 맞은편에 아주 작은 곳이 있습니다.
      notes:
        - phrase: across from
          meaning: ~의 맞은편에
          explanation: 길을 사이에 두고 마주 볼 때 써요. from을 빠뜨리지 마세요.
    - id: s-6314-02
      speaker: Dongha
      english: It has only four tables and lots of plants.
      korean: 탁자는 네 개뿐이고 화분이 많습니다.
    - id: s-6314-03
      speaker: Examiner
      english: When do you usually go there?
      korean: 보통 언제 가나요?
    - id: s-6314-04
      speaker: Dongha
      english: I stop by on my way to work.
      korean: 출근길에 들릅니다.
      notes:
        - phrase: stop by
          meaning: 잠깐 들르다
          explanation: 다른 데 가는 길에 짧게 머무를 때 써요.
    - id: s-6314-05
      speaker: Examiner
      english: Why do you like it better than other places?
      korean: 왜 다른 곳보다 그곳을 더 좋아하나요?
    - id: s-6314-06
      speaker: Dongha
      english: I'm a regular, so the owner knows my order.
      korean: 단골이라 사장님이 제가 뭘 시키는지 아십니다.
      notes:
        - phrase: a regular
          meaning: 단골손님
          explanation: 형용사 regular에 a를 붙여 명사로 써요.
    - id: s-6314-07
      speaker: Dongha
      english: I don't have to say a word before eight.
      korean: 8시 전에는 한마디도 안 해도 됩니다.

- id: d-6315
  level: A2
  topic: Speaking Exams
  title: Interview questions about shoes
  voices: { Examiner: male, Jia: female }
  sentences:
    - id: s-6315-00
      speaker: Examiner
      english: Imagine that I'm doing a survey about shoes.
      korean: 제가 신발에 관한 설문 조사를 한다고 가정하세요.
      notes:
        - phrase: Imagine that
          meaning: ~라고 가정하세요
          explanation: 가상의 상황을 주는 문제는 흔히 이 말로 시작해요.
    - id: s-6315-01
      speaker: Examiner
      english: When was the last time you bought a pair?
      korean: 마지막으로 신발을 산 게 언제인가요?
    - id: s-6315-02
      speaker: Jia
      english: I bought some running shoes three weeks ago.
      korean: 3주 전에 운동화를 샀습니다.
    - id: s-6315-03
      speaker: Examiner
      english: Do you prefer buying shoes online or in a store?
      korean: 신발은 온라인과 매장 중 어디서 사는 걸 선호하나요?
    - id: s-6315-04
      speaker: Jia
      english: In a store, because I can try them on.
      korean: 신어 볼 수 있어서 매장이 좋습니다.
    - id: s-6315-05
      speaker: Examiner
      english: What matters most, price, color, or comfort?
      korean: 가격, 색상, 편안함 중 무엇이 가장 중요한가요?
      notes:
        - phrase: matters most
          meaning: 가장 중요하다
          explanation: matter는 동사로 '중요하다'예요. is most important와 같은 뜻이에요.
    - id: s-6315-06
      speaker: Jia
      english: Comfort is the most important thing for me.
      korean: 저에게는 편안함이 가장 중요합니다.
    - id: s-6315-07
      speaker: Jia
      english: I'm a cook, so I'm on my feet all day.
      korean: 요리사라서 하루 종일 서 있습니다.
      notes:
        - phrase: on my feet
          meaning: 서 있는
          explanation: 앉을 틈 없이 서서 일한다는 느낌을 줘요.

- id: d-6316
  level: A2
  topic: Speaking Exams
  title: Answering from a schedule
  voices: { Caller: female, Wonjae: male }
  sentences:
    - id: s-6316-00
      speaker: Caller
      english: For this task, use the schedule on your screen.
      korean: 이 문제에서는 화면에 있는 일정표를 이용하세요.
    - id: s-6316-01
      speaker: Caller
      english: Hi, when and where does the garden workshop begin?
      korean: 안녕하세요, 원예 강습은 언제 어디서 시작하나요?
    - id: s-6316-02
      speaker: Wonjae
      english: It begins at nine thirty on May third.
      korean: 5월 3일 9시 30분에 시작합니다.
      notes:
        - phrase: on May third
          meaning: 5월 3일에
          explanation: 날짜 앞에는 on을 쓰고, 3이라고 적혀 있어도 third로 읽어요.
    - id: s-6316-03
      speaker: Wonjae
      english: It will be held at the city library.
      korean: 시립 도서관에서 열립니다.
      notes:
        - phrase: will be held
          meaning: 열릴 예정이다
          explanation: 행사를 주어로 장소나 날짜를 안내하는 기본 표현이에요.
    - id: s-6316-04
      speaker: Caller
      english: I heard that lunch is free. Is that right?
      korean: 점심이 무료라고 들었는데요. 맞나요?
    - id: s-6316-05
      speaker: Wonjae
      english: I'm afraid not. Lunch costs eight dollars.
      korean: 아쉽지만 아닙니다. 점심은 8달러입니다.
      notes:
        - phrase: I'm afraid not
          meaning: 아쉽지만 아닙니다
          explanation: 상대가 잘못 아는 정보를 정중하게 바로잡을 때 써요. 무섭다는 뜻이 아니에요.
    - id: s-6316-06
      speaker: Wonjae
      english: But coffee and tea are free all day.
      korean: 하지만 커피와 차는 하루 종일 무료입니다.
    - id: s-6316-07
      speaker: Caller
      english: I see. What's happening in the afternoon?
      korean: 그렇군요. 오후에는 뭐가 있나요?
    - id: s-6316-08
      speaker: Wonjae
      english: There are two classes after lunch.
      korean: 점심 이후에 수업이 두 개 있습니다.
    - id: s-6316-09
      speaker: Wonjae
      english: At one, Ms. Green will talk about roses.
      korean: 1시에는 그린 씨가 장미에 대해 강연합니다.
    - id: s-6316-10
      speaker: Wonjae
      english: Then, from three to four, there's a class on herbs.
      korean: 그다음 3시부터 4시까지는 허브 수업이 있습니다.
      notes:
        - phrase: a class on
          meaning: ~에 관한 수업
          explanation: 강의나 책의 주제는 on으로도 나타내요.
    - id: s-6316-11
      speaker: Caller
      english: Perfect, I'll stay for both of them.
      korean: 좋네요, 둘 다 듣고 갈게요.

- id: d-6317
  level: A2
  topic: Speaking Exams
  title: I finished ten seconds early
  voices: { Areum: female, Tutor: male }
  sentences:
    - id: s-6317-00
      speaker: Areum
      english: I finished early and didn't know what to say.
      korean: 일찍 끝나서 무슨 말을 해야 할지 몰랐어요.
      notes:
        - phrase: what to say
          meaning: 무슨 말을 해야 할지
          explanation: 의문사 뒤에 to와 동사를 붙여요. where to go, how to start도 같은 틀이에요.
    - id: s-6317-01
      speaker: Tutor
      english: You can repeat your main idea in different words.
      korean: 핵심 생각을 다른 말로 한 번 더 말하면 돼요.
    - id: s-6317-02
      speaker: Areum
      english: Like, so that's why I love my neighborhood?
      korean: "'그래서 저는 우리 동네가 좋아요'처럼요?"
    - id: s-6317-03
      speaker: Tutor
      english: Exactly, and then it's fine to stop.
      korean: 바로 그거예요, 그러고 나서는 멈춰도 괜찮아요.

- id: d-6318
  level: A2
  topic: Speaking Exams
  title: One minute to take notes
  voices: { Examiner: female, Chan: male }
  sentences:
    - id: s-6318-00
      speaker: Examiner
      english: You have one minute to think about this topic.
      korean: 이 주제에 대해 생각할 시간이 1분 있어요.
    - id: s-6318-01
      speaker: Chan
      english: Am I allowed to take notes?
      korean: 메모를 해도 되나요?
      notes:
        - phrase: take notes
          meaning: 메모하다
          explanation: 영어의 memo는 주로 업무용 공지예요. 적어 두는 '메모'는 notes라고 해요.
    - id: s-6318-02
      speaker: Examiner
      english: Yes, here's some paper and a pencil.
      korean: 네, 여기 종이와 연필이 있어요.
    - id: s-6318-03
      speaker: Examiner
      english: But please don't write on the question card.
      korean: 다만 문제 카드에는 쓰지 마세요.

- id: d-6319
  level: A2
  topic: Speaking Exams
  title: My home then and now
  voices: { Examiner: male, Miso: female }
  sentences:
    - id: s-6319-00
      speaker: Examiner
      english: Compare your childhood home with your home now.
      korean: 어릴 때 살던 집과 지금 집을 비교해 보세요.
    - id: s-6319-01
      speaker: Miso
      english: I grew up in a house in the country.
      korean: 저는 시골 주택에서 자랐습니다.
      notes:
        - phrase: in the country
          meaning: 시골에서
          explanation: the country는 문맥에 따라 '나라'가 아니라 '시골'을 뜻해요.
    - id: s-6319-02
      speaker: Miso
      english: We used to have chickens in the yard.
      spoken: We yoost to have chickens in the yard.
      korean: 마당에서 닭을 키우곤 했습니다.
      notes:
        - phrase: used to
          meaning: 예전에는 ~했다
          explanation: 지금은 아니라는 뜻이 들어 있어 과거와 현재를 비교하는 문제에 알맞아요.
    - id: s-6319-03
      speaker: Miso
      english: Now I live on the nineteenth floor.
      korean: 지금은 19층에 삽니다.
    - id: s-6319-04
      speaker: Examiner
      english: What's the biggest difference?
      korean: 가장 큰 차이는 무엇인가요?
    - id: s-6319-05
      speaker: Miso
      english: My apartment is much warmer and more convenient.
      korean: 아파트가 훨씬 따뜻하고 편리합니다.
      notes:
        - phrase: convenient
          meaning: 편리한
          explanation: 쓰기 편한 것은 convenient, 몸과 마음이 편한 것은 comfortable이에요.
    - id: s-6319-06
      speaker: Miso
      english: But I don't know my neighbors' names.
      korean: 하지만 이웃들의 이름을 모릅니다.
    - id: s-6319-07
      speaker: Miso
      english: Someday, I'd like to have a yard again.
      korean: 언젠가 다시 마당을 갖고 싶습니다.

- id: d-6320
  level: A2
  topic: Speaking Exams
  title: "Role-play: I broke your bike"
  voices: { Examiner: female, Sungho: male }
  sentences:
    - id: s-6320-00
      speaker: Examiner
      english: You borrowed my bike, and now it's broken.
      korean: 제 자전거를 빌려 갔다가 망가뜨린 상황이에요.
    - id: s-6320-01
      speaker: Examiner
      english: I'm your neighbor. Explain and offer two solutions.
      korean: 저는 이웃이에요. 설명하고 해결책을 두 가지 제안하세요.
    - id: s-6320-02
      speaker: Sungho
      english: Hi, Amy, do you have a minute?
      korean: 안녕하세요, 에이미, 잠깐 시간 있어요?
      notes:
        - phrase: do you have a minute
          meaning: 잠깐 시간 있어요?
          explanation: 용건을 꺼내기 전에 해요. Do you have the time은 몇 시냐는 뜻이라 달라요.
    - id: s-6320-03
      speaker: Sungho
      english: I have some bad news about your bike.
      korean: 자전거 때문에 안 좋은 소식이 있어요.
      notes:
        - phrase: some bad news
          meaning: 안 좋은 소식
          explanation: news는 셀 수 없어서 a 대신 some을 붙여요.
    - id: s-6320-04
      speaker: Examiner
      english: Oh no, what happened?
      korean: 어머, 무슨 일이에요?
    - id: s-6320-05
      speaker: Sungho
      english: A cat ran in front of me.
      korean: 고양이가 제 앞으로 뛰어들었어요.
    - id: s-6320-06
      speaker: Sungho
      english: I turned quickly and hit a tree.
      korean: 급하게 방향을 틀다가 나무에 부딪혔어요.
    - id: s-6320-07
      speaker: Examiner
      english: Did you get hurt?
      korean: 다치셨어요?
      notes:
        - phrase: get hurt
          meaning: 다치다
          explanation: 다친 곳을 밝히지 않을 때 써요. 부위를 말하려면 hurt my knee처럼 get을 빼요.
    - id: s-6320-08
      speaker: Sungho
      english: I'm fine, but the front wheel is bent.
      korean: 저는 괜찮은데 앞바퀴가 휘었어요.
    - id: s-6320-09
      speaker: Sungho
      english: It's my fault, so I'll pay for the repair.
      korean: 제 잘못이니까 수리비는 제가 낼게요.
      notes:
        - phrase: It's my fault
          meaning: 제 잘못이에요
          explanation: 책임을 인정하는 말이에요. mistake는 실수 자체, fault는 책임을 가리켜요.
    - id: s-6320-10
      speaker: Examiner
      english: But I need it for work tomorrow.
      korean: 그런데 내일 출근할 때 필요한데요.
    - id: s-6320-11
      speaker: Sungho
      english: Then you could use my sister's bike.
      korean: 그럼 제 여동생 자전거를 쓰셔도 돼요.
    - id: s-6320-12
      speaker: Sungho
      english: Or I can give you a ride in the morning.
      korean: 아니면 아침에 제가 태워다 드릴 수 있어요.
    - id: s-6320-13
      speaker: Sungho
      english: Which one is better for you?
      korean: 어느 쪽이 더 좋으세요?
    - id: s-6320-14
      speaker: Examiner
      english: After that story, I'll take the bike.
      korean: 그 얘기를 듣고 나니 자전거가 낫겠어요.
    - id: s-6320-15
      speaker: Sungho
      english: I understand. I'll bring it over tonight.
      korean: 이해해요. 오늘 밤에 갖다드릴게요.
      notes:
        - phrase: bring it over
          meaning: 그쪽으로 갖다주다
          explanation: 듣는 사람이 있는 곳으로 가져갈 때는 take가 아니라 bring을 써요.
    - id: s-6320-16
      speaker: Examiner
      english: Good, that's the end of the role-play.
      korean: 좋아요, 역할극은 여기까지예요.

- id: d-6321
  level: A2
  topic: Speaking Exams
  title: A movie I watched three times
  voices: { Examiner: male, Yuri: female }
  sentences:
    - id: s-6321-00
      speaker: Examiner
      english: What kind of movies do you enjoy?
      korean: 어떤 영화를 즐겨 보나요?
    - id: s-6321-01
      speaker: Yuri
      english: I'm a big fan of animated movies.
      korean: 저는 애니메이션 영화를 무척 좋아합니다.
      notes:
        - phrase: a big fan of
          meaning: ~을 무척 좋아하는
          explanation: 사람뿐 아니라 장르나 음식에도 써요. like만 되풀이하지 않게 해 줘요.
    - id: s-6321-02
      speaker: Examiner
      english: Tell me about one you saw recently.
      korean: 최근에 본 것 하나에 대해 말해 주세요.
    - id: s-6321-03
      speaker: Yuri
      english: It's about a robot who looks after a baby.
      korean: 아기를 돌보는 로봇에 관한 이야기입니다.
      notes:
        - phrase: It's about
          meaning: ~에 관한 이야기다
          explanation: 줄거리를 한 문장으로 소개하는 틀이에요. 줄거리는 보통 현재형으로 말해요.
    - id: s-6321-04
      speaker: Yuri
      english: When the child grows up, she fixes the old robot.
      korean: 아이가 자라서 낡은 로봇을 고쳐 줍니다.
    - id: s-6321-05
      speaker: Examiner
      english: Would you recommend it to adults?
      korean: 어른들에게도 추천하겠어요?
    - id: s-6321-06
      speaker: Yuri
      english: Yes, it made me think of my parents.
      korean: 네, 저는 보면서 부모님 생각이 났습니다.
    - id: s-6321-07
      speaker: Yuri
      english: I watched it three times and cried every time.
      korean: 세 번 봤는데 볼 때마다 울었습니다.

- id: d-6322
  level: A2
  topic: Speaking Exams
  title: But I don't watch sports
  voices: { Examiner: female, Kyu: male }
  sentences:
    - id: s-6322-00
      speaker: Examiner
      english: Who is your favorite athlete?
      korean: 제일 좋아하는 운동선수가 누구인가요?
    - id: s-6322-01
      speaker: Kyu
      english: Actually, I'm not really into sports.
      korean: 사실 저는 스포츠에 별로 관심이 없습니다.
      notes:
        - phrase: not really into
          meaning: ~에 별 관심이 없는
          explanation: 모르는 주제가 나오면 이렇게 밝히고 가까운 이야기로 이어 가세요.
    - id: s-6322-02
      speaker: Kyu
      english: But my grandmother plays badminton every day.
      korean: 하지만 저희 할머니가 매일 배드민턴을 치십니다.
    - id: s-6322-03
      speaker: Kyu
      english: She's eighty, so she's my favorite athlete.
      korean: 여든이시니까 제가 제일 좋아하는 선수는 할머니입니다.

- id: d-6323
  level: A2
  topic: Speaking Exams
  title: I need my score by the twentieth
  voices: { Haeun: female, Clerk: male }
  sentences:
    - id: s-6323-00
      speaker: Haeun
      english: I'd like to take the speaking test this month.
      korean: 이번 달에 말하기 시험을 보고 싶어요.
      notes:
        - phrase: take the speaking test
          meaning: 말하기 시험을 보다
          explanation: 시험을 '보다'는 see가 아니라 take예요.
    - id: s-6323-01
      speaker: Clerk
      english: We have seats on the tenth and the seventeenth.
      korean: 10일과 17일에 자리가 있어요.
    - id: s-6323-02
      speaker: Haeun
      english: The later one is better. I need more practice.
      korean: 나중 날짜가 낫겠어요. 연습이 더 필요해서요.
    - id: s-6323-03
      speaker: Clerk
      english: When do you need your score?
      korean: 점수가 언제 필요하세요?
    - id: s-6323-04
      speaker: Haeun
      english: My job application is due on the twentieth.
      korean: 입사 지원서 마감이 20일이에요.
      notes:
        - phrase: is due
          meaning: 마감이다
          explanation: 제출할 서류나 내야 할 돈을 주어로 써요.
    - id: s-6323-05
      speaker: Clerk
      english: Results take five days, so that's too late.
      korean: 결과가 닷새 걸리니까 그러면 너무 늦어요.
    - id: s-6323-06
      speaker: Haeun
      english: Then I have no choice. I'll take the tenth.
      korean: 그럼 어쩔 수 없네요. 10일로 할게요.
      notes:
        - phrase: have no choice
          meaning: 어쩔 수 없다
          explanation: 다른 선택지가 없어서 받아들일 때 하는 말이에요.

- id: d-6324
  level: A2
  topic: Speaking Exams
  title: Explain how to make a dish
  voices: { Examiner: female, Jihun: male }
  sentences:
    - id: s-6324-00
      speaker: Examiner
      english: Choose a simple dish and explain how to make it.
      korean: 간단한 요리를 하나 골라 만드는 법을 설명해 주세요.
    - id: s-6324-01
      speaker: Jihun
      english: I'll tell you about Korean rolled omelets.
      korean: 달걀말이에 대해 말씀드리겠습니다.
    - id: s-6324-02
      speaker: Jihun
      english: All you need is eggs, salt, and a carrot.
      korean: 달걀, 소금, 당근만 있으면 됩니다.
      notes:
        - phrase: All you need is
          meaning: ~만 있으면 된다
          explanation: 준비물이 적다는 점을 강조하며 설명을 시작할 때 좋아요.
    - id: s-6324-03
      speaker: Jihun
      english: First, cut the carrot into very small pieces.
      korean: 먼저 당근을 아주 잘게 썹니다.
      notes:
        - phrase: into very small pieces
          meaning: 아주 잘게
          explanation: 자른 뒤의 모양은 into 뒤에 말해요.
    - id: s-6324-04
      speaker: Jihun
      english: Next, mix it with the eggs and salt.
      korean: 다음으로 그것을 달걀, 소금과 섞습니다.
    - id: s-6324-05
      speaker: Examiner
      english: And how do you cook it?
      korean: 그리고 어떻게 익히나요?
    - id: s-6324-06
      speaker: Jihun
      english: Pour it into a pan and roll it slowly.
      korean: 팬에 붓고 천천히 맙니다.
    - id: s-6324-07
      speaker: Jihun
      english: Make sure the heat is low.
      korean: 불은 꼭 약하게 해야 합니다.
      notes:
        - phrase: Make sure
          meaning: 꼭 ~하도록 하다
          explanation: 순서를 설명하다가 주의할 점을 짚을 때 써요.
    - id: s-6324-08
      speaker: Examiner
      english: Is it difficult for a beginner?
      korean: 초보자에게 어려운가요?
    - id: s-6324-09
      speaker: Jihun
      english: A little. Mine fell apart the first time.
      korean: 조금 어렵습니다. 저도 처음에는 다 부서졌습니다.
      notes:
        - phrase: fell apart
          meaning: 부서졌다
          explanation: 모양을 유지하지 못하고 조각조각 흩어질 때 써요.
    - id: s-6324-10
      speaker: Jihun
      english: But now I make it for my son's lunch.
      korean: 하지만 지금은 아들 도시락으로 만들어 줍니다.

- id: d-6325
  level: A2
  topic: Speaking Exams
  title: Plans after this exam
  voices: { Examiner: male, Sodam: female }
  sentences:
    - id: s-6325-00
      speaker: Examiner
      english: What are you planning to do next year?
      korean: 내년에는 무엇을 할 계획인가요?
    - id: s-6325-01
      speaker: Sodam
      english: I'm going to work on a farm in Australia.
      korean: 호주의 농장에서 일할 예정입니다.
    - id: s-6325-02
      speaker: Sodam
      english: After that, I hope to open a small flower shop.
      korean: 그 뒤에는 작은 꽃집을 열고 싶습니다.
      notes:
        - phrase: I hope to
          meaning: ~하고 싶다
          explanation: 정해진 계획은 be going to, 아직 바람일 뿐이면 hope to로 구별해요.
    - id: s-6325-03
      speaker: Examiner
      english: I see. Now let's talk about something different.
      korean: 그렇군요. 이제 다른 이야기를 해 보죠.

- id: d-6326
  level: A2
  topic: Speaking Exams
  title: Is that really my voice?
  voices: { Roy: male, Eunbi: female }
  sentences:
    - id: s-6326-00
      speaker: Roy
      english: I recorded my answer, and I sound so strange.
      korean: 내 답변을 녹음했는데 목소리가 너무 이상해.
      notes:
        - phrase: I sound
          meaning: 내 말소리가 ~하게 들리다
          explanation: 사람을 주어로 써도 목소리나 말투가 그렇게 들린다는 뜻이에요.
    - id: s-6326-01
      speaker: Eunbi
      english: Everyone feels that way. Did you notice anything else?
      korean: 다들 그렇게 느껴. 또 알아챈 거 있어?
    - id: s-6326-02
      speaker: Roy
      english: I said the word "really" fourteen times.
      korean: really라는 말을 열네 번 했어.
    - id: s-6326-03
      speaker: Eunbi
      english: Then try it again with only three.
      korean: 그럼 세 번만 쓰면서 다시 해 봐.

- id: d-6327
  level: A2
  topic: Speaking Exams
  title: A teacher I still remember
  voices: { Examiner: female, Namil: male }
  sentences:
    - id: s-6327-00
      speaker: Examiner
      english: Tell me about a teacher you remember well.
      korean: 기억에 많이 남는 선생님에 대해 말해 주세요.
    - id: s-6327-01
      speaker: Namil
      english: My middle school science teacher comes to mind.
      korean: 중학교 때 과학 선생님이 떠오릅니다.
      notes:
        - phrase: comes to mind
          meaning: 떠오르다
          explanation: 떠오르는 대상을 주어로 해요. mind 앞에 my를 넣지 않아도 돼요.
    - id: s-6327-02
      speaker: Namil
      english: Before her class, I thought science was boring.
      korean: 그 수업을 듣기 전에는 과학이 지루하다고 생각했습니다.
      notes:
        - phrase: boring
          meaning: 지루한
          explanation: 지루하게 만드는 쪽은 boring, 지루함을 느끼는 사람은 bored예요.
    - id: s-6327-03
      speaker: Examiner
      english: What did she do differently?
      korean: 그분은 무엇을 다르게 하셨나요?
    - id: s-6327-04
      speaker: Namil
      english: She often took us outside.
      korean: 저희를 자주 밖으로 데리고 나가셨습니다.
    - id: s-6327-05
      speaker: Namil
      english: One night, we looked at the moon from the roof.
      korean: 어느 날 밤에는 옥상에서 달을 봤습니다.
    - id: s-6327-06
      speaker: Namil
      english: Thanks to her, I became an engineer.
      korean: 그분 덕분에 저는 엔지니어가 됐습니다.
      notes:
        - phrase: Thanks to
          meaning: ~ 덕분에
          explanation: 주로 좋은 결과의 원인에 써요. 중립적으로는 because of라고 해요.

- id: d-6328
  level: A2
  topic: Speaking Exams
  title: Now you ask the questions
  voices: { Examiner: male, Chaewon: female }
  sentences:
    - id: s-6328-00
      speaker: Examiner
      english: I moved last month. Ask me about my new home.
      korean: 저는 지난달에 이사했어요. 새집에 대해 물어보세요.
    - id: s-6328-01
      speaker: Chaewon
      english: Congratulations! Is it a house or an apartment?
      korean: 축하드려요! 주택인가요, 아파트인가요?
    - id: s-6328-02
      speaker: Examiner
      english: It's an old house with a small garden.
      korean: 작은 정원이 있는 오래된 주택이에요.
    - id: s-6328-03
      speaker: Chaewon
      english: That sounds lovely. What made you choose it?
      korean: 멋지네요. 왜 그 집을 고르셨어요?
      notes:
        - phrase: What made you
          meaning: 어떤 계기로 ~했어요?
          explanation: Why did you보다 따지는 느낌이 덜해요. 뒤에는 동사 원형이 와요.
    - id: s-6328-04
      speaker: Examiner
      english: I wanted more space for my dogs.
      korean: 개들을 위해 더 넓은 공간이 필요했어요.
    - id: s-6328-05
      speaker: Chaewon
      english: How far is it from your work?
      korean: 직장에서는 얼마나 먼가요?
    - id: s-6328-06
      speaker: Examiner
      english: It's only a ten-minute walk.
      korean: 걸어서 10분밖에 안 돼요.
      notes:
        - phrase: a ten-minute walk
          meaning: 걸어서 10분 거리
          explanation: 명사 앞에서 꾸밀 때는 minute에 s를 붙이지 않아요.
    - id: s-6328-07
      speaker: Chaewon
      english: Lucky you! My commute takes over an hour.
      korean: 좋으시겠어요! 저는 출근에 한 시간 넘게 걸려요.
      notes:
        - phrase: Lucky you
          meaning: 좋겠어요
          explanation: 가볍게 부럽다고 할 때 I envy you보다 자연스러워요.

- id: d-6329
  level: A2
  topic: Speaking Exams
  title: One level higher than last time
  voices: { Jun: male, Tess: female }
  sentences:
    - id: s-6329-00
      speaker: Jun
      english: The scores are out, but I can't look.
      korean: 점수가 나왔는데 못 보겠어.
      notes:
        - phrase: are out
          meaning: 발표됐다
          explanation: 결과나 신제품이 공개됐을 때 be out이라고 해요.
    - id: s-6329-01
      speaker: Tess
      english: Give me your phone, and I'll check for you.
      korean: 폰 줘 봐, 내가 대신 확인해 줄게.
    - id: s-6329-02
      speaker: Tess
      english: Jun, you went up one level!
      korean: 준, 너 한 등급 올랐어!
    - id: s-6329-03
      speaker: Jun
      english: Really? Then dinner is on me tonight.
      korean: 정말? 그럼 오늘 저녁은 내가 살게.

- id: d-6330
  level: A2
  topic: Speaking Exams
  title: Which hobby is best for Grandpa?
  voices: { Examiner: male, Lina: female, Beom: male-2 }
  sentences:
    - id: s-6330-00
      speaker: Examiner
      english: This man just retired and needs a hobby.
      korean: 이 남자분은 막 은퇴해서 취미가 필요해요.
    - id: s-6330-01
      speaker: Examiner
      english: Which of these would be best for him?
      korean: 이 중 어느 것이 이분께 가장 좋을까요?
    - id: s-6330-02
      speaker: Lina
      english: In my opinion, fishing is the best choice.
      korean: 제 생각에는 낚시가 가장 좋은 선택이에요.
      notes:
        - phrase: In my opinion
          meaning: 제 생각에는
          explanation: 의견임을 밝히는 말이라 뒤에 I think를 또 붙일 필요는 없어요.
    - id: s-6330-03
      speaker: Beom
      english: Maybe, but he might feel lonely.
      korean: 그럴 수도 있지만 외로울지도 몰라요.
      notes:
        - phrase: lonely
          meaning: 외로운
          explanation: alone은 혼자라는 사실만, lonely는 쓸쓸한 감정을 말해요.
    - id: s-6330-04
      speaker: Beom
      english: In a dance class, he can make new friends.
      korean: 춤 수업에서는 새 친구를 사귈 수 있어요.
    - id: s-6330-05
      speaker: Lina
      english: That's a good point, and it's good exercise, too.
      korean: 좋은 지적이에요, 운동도 되고요.
    - id: s-6330-06
      speaker: Examiner
      english: So have you changed your mind?
      korean: 그럼 생각이 바뀌었나요?
      notes:
        - phrase: changed your mind
          meaning: 생각을 바꿨다
          explanation: 우리말은 '생각이' 바뀐다고 하지만 영어는 사람을 주어로 말해요.
    - id: s-6330-07
      speaker: Lina
      english: Yes, we both choose the dance class.
      korean: 네, 저희 둘 다 춤 수업을 고를게요.

- id: d-6331
  level: A2
  topic: Speaking Exams
  title: No ID, no test
  voices: { Staff: male, Yerin: female }
  sentences:
    - id: s-6331-00
      speaker: Staff
      english: May I see your ID before the interview?
      korean: 인터뷰 전에 신분증을 볼 수 있을까요?
    - id: s-6331-01
      speaker: Yerin
      english: I only have a photo of it on my phone.
      korean: 폰에 찍어 둔 사진밖에 없어요.
    - id: s-6331-02
      speaker: Staff
      english: I'm sorry, but we can't accept photos.
      korean: 죄송하지만 사진은 인정되지 않아요.
      notes:
        - phrase: accept
          meaning: 인정하다, 받다
          explanation: 서류나 결제 수단을 유효한 것으로 받아 준다는 뜻이에요.
    - id: s-6331-03
      speaker: Yerin
      english: My passport is at home, twenty minutes away.
      korean: 여권이 20분 거리에 있는 집에 있어요.
    - id: s-6331-04
      speaker: Staff
      english: There's one opening at two thirty.
      korean: 2시 30분에 빈 시간이 하나 있어요.
    - id: s-6331-05
      speaker: Staff
      english: Can you make it back by then?
      korean: 그때까지 돌아오실 수 있나요?
      notes:
        - phrase: make it back
          meaning: 시간 맞춰 돌아오다
          explanation: make it은 빠듯한 시간에 늦지 않게 도착한다는 뜻이에요.
    - id: s-6331-06
      speaker: Yerin
      english: Yes, please put my name down.
      korean: 네, 제 이름을 올려 주세요.
