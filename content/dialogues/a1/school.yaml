- id: d-4200
  level: A1
  topic: School
  title: Is this seat free?
  voices: { Yuri: female, Mark: male }
  sentences:
    - id: s-4200-00
      speaker: Yuri
      english: Excuse me, is this seat free?
      korean: 저기요, 이 자리 비었나요?
      notes:
        - phrase: free
          meaning: (자리가) 비어 있는
          explanation: 자리를 두고 말할 때 free는 공짜가 아니라 주인이 없다는 뜻이에요.
    - id: s-4200-01
      speaker: Mark
      english: Yes. Let me move my bag.
      korean: 네. 가방 치워 드릴게요.
    - id: s-4200-02
      speaker: Yuri
      english: This is English One, right?
      korean: 여기 영어 1반 맞죠?
      notes:
        - phrase: right
          meaning: 맞죠?
          explanation: 문장 끝에 붙여 끝을 올려 말하면 간단한 확인 질문이 돼요.
    - id: s-4200-03
      speaker: Mark
      english: No, this is a Spanish class.
      korean: 아니요, 스페인어 수업이에요.
    - id: s-4200-04
      speaker: Yuri
      english: Oh! Where's the English class?
      korean: 앗! 영어 수업은 어디예요?
    - id: s-4200-05
      speaker: Mark
      english: It's across the hall.
      korean: 복도 맞은편이에요.
      notes:
        - phrase: across the hall
          meaning: 복도 맞은편에
          explanation: 미국에서 건물 안의 hall은 복도를 가리킬 때가 많아요.
    - id: s-4200-06
      speaker: Yuri
      english: Thanks. Enjoy your class!
      korean: 고마워요. 수업 잘 들으세요!
      notes:
        - phrase: Enjoy your
          meaning: ~ 즐겁게 하세요
          explanation: 뒤에 class, lunch, weekend를 붙이면 가벼운 작별 인사가 돼요.

- id: d-4201
  level: A1
  topic: School
  title: What page are we on?
  voices: { Todd: male, Lena: female }
  sentences:
    - id: s-4201-00
      speaker: Todd
      english: What page are we on?
      korean: 지금 몇 쪽 하고 있어?
      notes:
        - phrase: What page
          meaning: 몇 쪽
          explanation: 쪽 번호는 what이나 which로 물어요. How many pages는 분량을 묻는 말이에요.
    - id: s-4201-01
      speaker: Lena
      english: Twelve, but that's your math book.
      korean: 12쪽. 그런데 그거 수학책이야.

- id: d-4202
  level: A1
  topic: School
  title: The first night of English class
  voices: { Ms. Reed: female, Jinsu: male, Carlos: male-2 }
  sentences:
    - id: s-4202-00
      speaker: Ms. Reed
      english: Good evening, and welcome to class.
      korean: 안녕하세요, 수업에 오신 걸 환영해요.
    - id: s-4202-01
      speaker: Ms. Reed
      english: We have only two students tonight.
      korean: 오늘 저녁에는 학생이 두 분뿐이네요.
    - id: s-4202-02
      speaker: Ms. Reed
      english: So please come to the front.
      korean: 그러니까 앞으로 나와 앉으세요.
    - id: s-4202-03
      speaker: Jinsu
      english: Sorry, my English is not good.
      korean: 죄송해요, 제가 영어를 잘 못해요.
    - id: s-4202-04
      speaker: Ms. Reed
      english: That's okay. You're here to learn.
      korean: 괜찮아요. 배우러 오신 거잖아요.
    - id: s-4202-05
      speaker: Ms. Reed
      english: Let's start with a game.
      korean: 게임으로 시작해 봐요.
    - id: s-4202-06
      speaker: Ms. Reed
      english: Ask your partner three questions.
      korean: 짝에게 질문을 세 개 하세요.
      notes:
        - phrase: your partner
          meaning: 짝
          explanation: 수업에서 둘씩 연습할 때의 상대를 partner라고 해요.
    - id: s-4202-07
      speaker: Carlos
      english: Can I go first?
      korean: 제가 먼저 해도 될까요?
      notes:
        - phrase: go first
          meaning: 먼저 하다
          explanation: 순서를 말할 때 go는 '가다'가 아니라 자기 차례를 한다는 뜻이에요.
    - id: s-4202-08
      speaker: Carlos
      english: Jinsu, what do you do?
      korean: 진수 씨, 무슨 일 하세요?
      notes:
        - phrase: what do you do
          meaning: 직업이 뭐예요
          explanation: 평소에 하는 일을 묻는 말이에요. 지금 뭐 하냐는 What are you doing이에요.
    - id: s-4202-09
      speaker: Jinsu
      english: I'm a taxi driver.
      korean: 택시 기사예요.
    - id: s-4202-10
      speaker: Carlos
      english: Do you like your job?
      korean: 일은 마음에 드세요?
    - id: s-4202-11
      speaker: Jinsu
      english: Yes, but I sit all day.
      korean: 네, 그런데 하루 종일 앉아 있어요.
    - id: s-4202-12
      speaker: Carlos
      english: Why are you learning English?
      korean: 영어는 왜 배우세요?
    - id: s-4202-13
      speaker: Jinsu
      english: Sorry, can you say that again?
      korean: 죄송한데, 다시 말해 주실래요?
      notes:
        - phrase: say that again
          meaning: 다시 말하다
          explanation: 못 알아들었을 때 써요. that은 방금 상대가 한 말을 가리켜요.
    - id: s-4202-14
      speaker: Carlos
      english: Why do you study English?
      korean: 왜 영어를 공부하세요?
    - id: s-4202-15
      speaker: Jinsu
      english: For my daughter's little girl.
      korean: 제 딸의 어린 딸 때문에요.
    - id: s-4202-16
      speaker: Jinsu
      english: What's the word for that?
      korean: 그걸 뭐라고 하죠?
      notes:
        - phrase: the word for
          meaning: ~을 가리키는 단어
          explanation: 단어를 모를 때 쉬운 말로 설명한 다음 이렇게 물으면 돼요.
    - id: s-4202-17
      speaker: Ms. Reed
      english: She's your granddaughter.
      korean: 손녀라고 해요.
    - id: s-4202-18
      speaker: Jinsu
      english: Yes! My granddaughter lives in Texas.
      korean: 맞아요! 제 손녀가 텍사스에 살아요.
    - id: s-4202-19
      speaker: Jinsu
      english: She only speaks English.
      korean: 그 애는 영어만 해요.
    - id: s-4202-20
      speaker: Jinsu
      english: I want to read stories to her.
      korean: 손녀에게 동화를 읽어 주고 싶어요.
    - id: s-4202-21
      speaker: Ms. Reed
      english: That's beautiful. Now it's your turn.
      korean: 멋지네요. 이제 진수 씨 차례예요.
      notes:
        - phrase: your turn
          meaning: (상대의) 차례
          explanation: 여기서 turn은 명사로 순서를 뜻해요. 내 차례는 my turn이에요.
    - id: s-4202-22
      speaker: Jinsu
      english: Carlos, why are you in this class?
      korean: 카를로스 씨는 왜 이 수업을 들어요?
    - id: s-4202-23
      speaker: Carlos
      english: I have a small restaurant.
      korean: 작은 식당을 하고 있어요.
    - id: s-4202-24
      speaker: Carlos
      english: People talk too fast there.
      korean: 거기 손님들은 말이 너무 빨라요.
    - id: s-4202-25
      speaker: Jinsu
      english: Is it near here?
      korean: 여기서 가까워요?
    - id: s-4202-26
      speaker: Carlos
      english: Yes, it's behind the school.
      korean: 네, 학교 뒤에 있어요.
    - id: s-4202-27
      speaker: Jinsu
      english: Is it open after class?
      korean: 수업 끝나고도 문 열어요?
      notes:
        - phrase: after class
          meaning: 수업이 끝나고
          explanation: 수업 시간을 말할 때는 class 앞에 the를 붙이지 않아도 돼요.
    - id: s-4202-28
      speaker: Carlos
      english: For you, yes!
      korean: 진수 씨한테는 열죠!
    - id: s-4202-29
      speaker: Ms. Reed
      english: That's three questions. Well done!
      korean: 질문 세 개 다 했네요. 잘하셨어요!
      notes:
        - phrase: Well done
          meaning: 잘했어요
          explanation: 과제를 해낸 사람을 칭찬하는 말이에요. done에 힘을 주어 말해요.
    - id: s-4202-30
      speaker: Jinsu
      english: Do we have any homework?
      korean: 숙제 있나요?
    - id: s-4202-31
      speaker: Ms. Reed
      english: Yes. Call Texas and say hello.
      korean: 네. 텍사스에 전화해서 인사하세요.
    - id: s-4202-32
      speaker: Jinsu
      english: I like this homework.
      korean: 이 숙제는 마음에 드네요.

- id: d-4203
  level: A1
  topic: School
  title: I need an eraser
  voices: { Abby: female, Noah: male }
  sentences:
    - id: s-4203-00
      speaker: Abby
      english: Can I borrow your eraser?
      korean: 지우개 좀 빌려도 돼?
      notes:
        - phrase: borrow
          meaning: 빌리다
          explanation: 내가 빌려 오는 것은 borrow, 남에게 빌려주는 것은 lend예요.
    - id: s-4203-01
      speaker: Noah
      english: Again? That's five times today.
      korean: 또? 오늘만 다섯 번째야.
    - id: s-4203-02
      speaker: Abby
      english: This math is really hard.
      korean: 이 수학 문제 진짜 어려워.
    - id: s-4203-03
      speaker: Noah
      english: Just keep it. I have two.
      korean: 그냥 가져. 나 두 개 있어.
      notes:
        - phrase: keep it
          meaning: 그냥 가져
          explanation: 돌려주지 않아도 된다는 말이에요. '키핏'처럼 이어서 말해요.

- id: d-4204
  level: A1
  topic: School
  title: The school bus is coming
  voices: { Mom: female, Ethan: male }
  sentences:
    - id: s-4204-00
      speaker: Mom
      english: Hurry up, Ethan! The bus is coming.
      korean: 서둘러, 이든! 버스 온다.
      notes:
        - phrase: Hurry up
          meaning: 서둘러
          explanation: 가족이나 친구에게 쓰는 재촉이에요. 모르는 사람에게 하면 무례하게 들려요.
    - id: s-4204-01
      speaker: Ethan
      english: I can't find my backpack.
      korean: 책가방이 안 보여요.
      notes:
        - phrase: backpack
          meaning: 책가방, 배낭
          explanation: 등에 메는 가방은 학교용이든 여행용이든 backpack이에요.
    - id: s-4204-02
      speaker: Mom
      english: Is it under your bed?
      korean: 침대 밑에 있니?
    - id: s-4204-03
      speaker: Ethan
      english: No, and it's not in the kitchen.
      korean: 아니요, 부엌에도 없어요.
    - id: s-4204-04
      speaker: Mom
      english: Ethan, turn around.
      korean: 이든, 뒤돌아 봐.
      notes:
        - phrase: turn around
          meaning: 뒤로 돌다
          explanation: 제자리에서 몸을 반대쪽으로 돌리는 거예요. '터너라운드'처럼 이어져요.
    - id: s-4204-05
      speaker: Mom
      english: It's on your back.
      korean: 네 등에 있잖아.
    - id: s-4204-06
      speaker: Ethan
      english: Oh! Bye, Mom!
      korean: 아! 다녀오겠습니다!
    - id: s-4204-07
      speaker: Mom
      english: Wait! Don't forget your lunch.
      korean: 잠깐! 도시락 챙겨야지.

- id: d-4205
  level: A1
  topic: School
  title: How do you spell Wednesday?
  voices: { Hoseok: male, Teacher: female }
  sentences:
    - id: s-4205-00
      speaker: Hoseok
      english: How do you spell Wednesday?
      korean: "'수요일'은 영어 철자가 어떻게 돼요?"
      notes:
        - phrase: How do you spell
          meaning: 철자가 어떻게 되나요
          explanation: 뒤에 단어나 이름을 붙여요. 여기서 you는 일반적인 사람들을 가리켜요.
    - id: s-4205-01
      speaker: Teacher
      english: Look, it's on the board.
      korean: 보세요, 칠판에 있어요.
      notes:
        - phrase: on the board
          meaning: 칠판에
          explanation: 칠판이든 화이트보드든 교실에서는 그냥 board라고 해요.
    - id: s-4205-02
      speaker: Hoseok
      english: I don't hear the first D.
      korean: 첫 번째 D는 소리가 안 들리는데요.
    - id: s-4205-03
      speaker: Teacher
      english: Right, we don't say it.
      korean: 맞아요, 그건 발음하지 않아요.
    - id: s-4205-04
      speaker: Hoseok
      english: Then why is it there?
      korean: 그럼 왜 있는 거예요?
    - id: s-4205-05
      speaker: Teacher
      english: Good question. I don't know!
      korean: 좋은 질문이네요. 저도 몰라요!
      notes:
        - phrase: Good question
          meaning: 좋은 질문이에요
          explanation: 칭찬으로도 쓰지만 바로 답하기 어려울 때도 자주 해요.
    - id: s-4205-06
      speaker: Hoseok
      english: Okay, let me write it down.
      korean: 네, 적어 둘게요.
      notes:
        - phrase: write it down
          meaning: 적어 두다
          explanation: down을 붙이면 잊지 않으려고 메모한다는 느낌이 나요.

- id: d-4206
  level: A1
  topic: School
  title: The test is today
  voices: { Brian: male, Sumi: female }
  sentences:
    - id: s-4206-00
      speaker: Brian
      english: Why is everyone so quiet?
      korean: 왜 다들 이렇게 조용해?
    - id: s-4206-01
      speaker: Sumi
      english: We have a test today.
      korean: 오늘 시험 있잖아.
      notes:
        - phrase: have a test
          meaning: 시험이 있다
          explanation: 일정이 '있다'는 have로 말해요. 시험을 '보다'는 take a test예요.
    - id: s-4206-02
      speaker: Brian
      english: No, the test is on Thursday.
      korean: 아니야, 시험은 목요일이야.
    - id: s-4206-03
      speaker: Sumi
      english: Brian, today is Thursday.
      korean: 브라이언, 오늘이 목요일이야.

- id: d-4207
  level: A1
  topic: School
  title: Books from the school library
  voices: { Zoe: female, Librarian: male }
  sentences:
    - id: s-4207-00
      speaker: Zoe
      english: Can I check out these books?
      korean: 이 책들 대출할 수 있나요?
      notes:
        - phrase: check out
          meaning: (책을) 대출하다
          explanation: 호텔에서는 퇴실이지만 도서관에서는 책을 빌려 나가는 거예요.
    - id: s-4207-01
      speaker: Librarian
      english: Sure. Your student ID, please.
      korean: 그럼요. 학생증 주세요.
    - id: s-4207-02
      speaker: Zoe
      english: Here it is.
      korean: 여기 있어요.
    - id: s-4207-03
      speaker: Librarian
      english: Sorry, you can only take five.
      korean: 죄송하지만 다섯 권까지만 돼요.
    - id: s-4207-04
      speaker: Zoe
      english: Okay, I don't need this one.
      korean: 네, 이건 없어도 돼요.
    - id: s-4207-05
      speaker: Zoe
      english: How long can I keep them?
      korean: 얼마 동안 빌릴 수 있어요?
      notes:
        - phrase: keep them
          meaning: 가지고 있다
          explanation: 빌린 것을 가지고 있는 기간을 물을 때는 keep을 자주 써요.
    - id: s-4207-06
      speaker: Librarian
      english: For two weeks.
      korean: 2주 동안이요.
    - id: s-4207-07
      speaker: Zoe
      english: Where do I bring them back?
      korean: 어디로 반납하면 돼요?
      notes:
        - phrase: bring them back
          meaning: 도로 가져오다
          explanation: 빌린 것을 돌려줄 때 return 대신 쓸 수 있는 쉬운 말이에요.
    - id: s-4207-08
      speaker: Librarian
      english: Put them in that box by the door.
      korean: 문 옆에 있는 저 상자에 넣으세요.

- id: d-4208
  level: A1
  topic: School
  title: Trading lunch at school
  voices: { Tyler: male, Dami: female }
  sentences:
    - id: s-4208-00
      speaker: Tyler
      english: What's that? It looks good.
      korean: 그거 뭐야? 맛있어 보인다.
    - id: s-4208-01
      speaker: Dami
      english: It's rice with egg and vegetables.
      korean: 달걀이랑 채소를 넣은 밥이야.
    - id: s-4208-02
      speaker: Dami
      english: My dad makes it every Monday.
      korean: 아빠가 월요일마다 만들어 주셔.
    - id: s-4208-03
      speaker: Tyler
      english: I get a cheese sandwich every day.
      korean: 난 맨날 치즈 샌드위치야.
    - id: s-4208-04
      speaker: Dami
      english: Do you want some?
      korean: 좀 먹을래?
      notes:
        - phrase: want some
          meaning: 좀 먹을래
          explanation: 음식을 권할 때는 의문문이어도 any가 아니라 some을 써요.
    - id: s-4208-05
      speaker: Tyler
      english: Yes! Wow, this is great.
      korean: 응! 와, 이거 진짜 맛있다.
    - id: s-4208-06
      speaker: Tyler
      english: Let's trade lunches.
      korean: 우리 도시락 바꾸자.
      notes:
        - phrase: trade
          meaning: 맞바꾸다
          explanation: "'무역'뿐 아니라 친구끼리 물건을 서로 바꿀 때도 흔히 써요."
    - id: s-4208-07
      speaker: Dami
      english: No way! Just one more bite.
      korean: 절대 안 돼! 한 입만 더 먹어.
      notes:
        - phrase: No way
          meaning: 절대 안 돼
          explanation: 친한 사이에 쓰는 강한 거절이에요. 놀랐을 때는 '말도 안 돼'라는 뜻이 돼요.

- id: d-4209
  level: A1
  topic: School
  title: Late for class again
  voices: { Joey: male, Mrs. Hill: female }
  sentences:
    - id: s-4209-00
      speaker: Joey
      english: Sorry I'm late, Mrs. Hill.
      korean: 늦어서 죄송해요, 힐 선생님.
      notes:
        - phrase: Mrs. Hill
          meaning: 힐 선생님
          explanation: 미국에서는 선생님을 Teacher라고 부르지 않고 Mr., Ms., Mrs.에 성을 붙여요.
    - id: s-4209-01
      speaker: Mrs. Hill
      english: Joey, you live across the street.
      korean: 조이, 너 바로 길 건너에 살잖아.
    - id: s-4209-02
      speaker: Joey
      english: It's a very busy street.
      korean: 차가 아주 많은 길이거든요.

- id: d-4210
  level: A1
  topic: School
  title: My favorite subject
  voices: { Grandpa: male, Lily: female }
  sentences:
    - id: s-4210-00
      speaker: Grandpa
      english: How's school, Lily?
      korean: 학교는 어떠니, 릴리?
    - id: s-4210-01
      speaker: Lily
      english: It's fun. I'm in third grade now.
      korean: 재미있어요. 저 이제 3학년이에요.
      notes:
        - phrase: in third grade
          meaning: 3학년인
          explanation: 학년은 in 뒤에 first, second, third 같은 서수로 말해요.
    - id: s-4210-02
      speaker: Grandpa
      english: What's your favorite subject?
      korean: 제일 좋아하는 과목이 뭐니?
      notes:
        - phrase: favorite
          meaning: 가장 좋아하는
          explanation: 이미 '가장'이라는 뜻이 들어 있어서 most를 붙이지 않아요.
    - id: s-4210-03
      speaker: Lily
      english: Science. We're growing beans.
      korean: 과학이요. 콩을 키우고 있어요.
    - id: s-4210-04
      speaker: Grandpa
      english: How tall is yours?
      korean: 네 건 얼마나 컸니?
    - id: s-4210-05
      speaker: Lily
      english: It's very small. I don't know why.
      korean: 아주 작아요. 왜 그런지 모르겠어요.
    - id: s-4210-06
      speaker: Grandpa
      english: Does it get any sun?
      korean: 햇빛은 좀 받니?
    - id: s-4210-07
      speaker: Lily
      english: No, I keep it in my desk.
      korean: 아니요, 책상 서랍에 넣어 둬요.
    - id: s-4210-08
      speaker: Grandpa
      english: Try the window tomorrow.
      korean: 내일은 창가에 놔 보렴.

- id: d-4211
  level: A1
  topic: School
  title: My son is sick today
  voices: { Secretary: female, Mr. Lim: male }
  sentences:
    - id: s-4211-00
      speaker: Secretary
      english: Lake School. How can I help you?
      korean: 레이크 학교입니다. 무엇을 도와드릴까요?
    - id: s-4211-01
      speaker: Mr. Lim
      english: Hi, I'm calling about my son.
      korean: 안녕하세요, 아들 일로 전화드렸어요.
      notes:
        - phrase: calling about
          meaning: ~ 때문에 전화하는
          explanation: 전화한 용건을 처음에 밝힐 때 써요.
    - id: s-4211-02
      speaker: Mr. Lim
      english: He can't come to school today.
      korean: 오늘 학교에 못 가요.
    - id: s-4211-03
      speaker: Secretary
      english: Oh, is he sick?
      korean: 아, 아픈가요?
    - id: s-4211-04
      speaker: Mr. Lim
      english: Yes, he has a bad cold.
      korean: 네, 감기가 심해요.
      notes:
        - phrase: a bad cold
          meaning: 심한 감기
          explanation: 병이나 통증이 심하다고 할 때 bad를 써요.
    - id: s-4211-05
      speaker: Secretary
      english: What's his name?
      korean: 아이 이름이 뭐예요?
    - id: s-4211-06
      speaker: Mr. Lim
      english: Daniel Lim, in Ms. Ford's class.
      korean: 대니얼 임이요. 포드 선생님 반이에요.
      notes:
        - phrase: Ms. Ford's class
          meaning: 포드 선생님 반
          explanation: 미국 초등학교에서는 반을 숫자보다 담임 선생님 이름으로 불러요.
    - id: s-4211-07
      speaker: Secretary
      english: Okay, I can tell her.
      korean: 네, 선생님께 전해 드릴게요.
    - id: s-4211-08
      speaker: Secretary
      english: I hope he gets well soon.
      korean: 아이가 얼른 낫기를 바라요.
      notes:
        - phrase: gets well
          meaning: (병이) 낫다
          explanation: 여기서 well은 '잘'이 아니라 '건강한'이라는 형용사예요.

- id: d-4212
  level: A1
  topic: School
  title: No phones in class
  voices: { Mr. Webb: male, Chloe: female }
  sentences:
    - id: s-4212-00
      speaker: Mr. Webb
      english: Whose phone is that?
      korean: 저거 누구 전화니?
      notes:
        - phrase: Whose
          meaning: 누구의
          explanation: 뒤에 물건을 붙여 주인을 물어요. Who's와 발음이 같아요.
    - id: s-4212-01
      speaker: Mr. Webb
      english: You know the rule. No phones!
      korean: 규칙 알잖아. 휴대폰 금지!
    - id: s-4212-02
      speaker: Chloe
      english: It's coming from your bag, Mr. Webb.
      korean: 선생님 가방에서 나는데요.
    - id: s-4212-03
      speaker: Mr. Webb
      english: Oh. Sorry, class.
      korean: 아. 미안하다, 얘들아.

- id: d-4213
  level: A1
  topic: School
  title: A horse in art class
  voices: { Ms. Cruz: female, Benji: male }
  sentences:
    - id: s-4213-00
      speaker: Ms. Cruz
      english: What a nice dog, Benji!
      korean: 개를 참 잘 그렸구나, 벤지!
      notes:
        - phrase: What a nice
          meaning: 참 멋진 ~구나
          explanation: 묻는 말이 아니라 감탄이에요. What a는 '와러'처럼 들려요.
    - id: s-4213-01
      speaker: Benji
      english: It's a horse.
      korean: 말인데요.
    - id: s-4213-02
      speaker: Ms. Cruz
      english: Oh, yes. I see it now.
      korean: 아, 그렇구나. 이제 보이네.
    - id: s-4213-03
      speaker: Benji
      english: I'm bad at drawing.
      korean: 전 그림을 못 그려요.
      notes:
        - phrase: bad at
          meaning: ~을 못하는
          explanation: at 뒤에는 명사나 -ing형이 와요. 잘하는 것은 good at이에요.
    - id: s-4213-04
      speaker: Ms. Cruz
      english: No, it just needs long legs.
      korean: 아니야, 다리만 길게 그리면 돼.
    - id: s-4213-05
      speaker: Benji
      english: And a long neck?
      korean: 목도 길게요?
    - id: s-4213-06
      speaker: Ms. Cruz
      english: Yes. Give it a try.
      korean: 그래. 한번 해 보렴.
      notes:
        - phrase: Give it a try
          meaning: 한번 해 봐
          explanation: 망설이는 사람을 격려하는 말이에요. '기비러 트라이'처럼 이어져요.
    - id: s-4213-07
      speaker: Benji
      english: Look! Now it's a real horse.
      korean: 보세요! 이제 진짜 말이에요.

- id: d-4214
  level: A1
  topic: School
  title: A new student from Korea
  voices: { Hailey: female, Siwoo: male }
  sentences:
    - id: s-4214-00
      speaker: Hailey
      english: Hi! Are you the new student?
      korean: 안녕! 네가 전학생이야?
      notes:
        - phrase: the new student
          meaning: 전학생
          explanation: 일상에서는 어려운 단어 없이 new student라고 하면 돼요.
    - id: s-4214-01
      speaker: Siwoo
      english: Yes. This school is so big.
      korean: 응. 이 학교 정말 크다.
    - id: s-4214-02
      speaker: Siwoo
      english: Where's our classroom?
      korean: 우리 교실은 어디야?
    - id: s-4214-03
      speaker: Hailey
      english: We don't have just one.
      korean: 교실이 하나만 있는 게 아니야.
    - id: s-4214-04
      speaker: Hailey
      english: We change rooms for every class.
      korean: 수업마다 교실을 옮겨.
    - id: s-4214-05
      speaker: Siwoo
      english: Really? In Korea, the teachers move.
      korean: 정말? 한국에서는 선생님이 옮겨 다니시는데.
    - id: s-4214-06
      speaker: Siwoo
      english: Where do I put my things?
      korean: 내 물건은 어디에 둬?
    - id: s-4214-07
      speaker: Hailey
      english: In your locker. It's this blue one.
      korean: 사물함에. 이 파란 거야.
      notes:
        - phrase: locker
          meaning: 사물함
          explanation: 미국 중고등학교에서는 보통 복도에 있어요. '라커'에 가깝게 발음해요.
    - id: s-4214-08
      speaker: Hailey
      english: What's your first class?
      korean: 첫 수업이 뭐야?
    - id: s-4214-09
      speaker: Siwoo
      english: History, with Mr. Brown.
      korean: 역사. 브라운 선생님이야.
    - id: s-4214-10
      speaker: Hailey
      english: Me, too! He's really funny.
      korean: 나도! 그 선생님 진짜 웃기셔.
      notes:
        - phrase: funny
          meaning: 웃기는
          explanation: 웃음이 나게 하는 것은 funny, 즐거운 것은 fun이에요.
    - id: s-4214-11
      speaker: Siwoo
      english: What time is lunch?
      korean: 점심은 몇 시야?
    - id: s-4214-12
      speaker: Hailey
      english: At eleven thirty.
      korean: 11시 30분.
    - id: s-4214-13
      speaker: Hailey
      english: You can sit with me and my friends.
      korean: 나랑 내 친구들이랑 같이 앉아도 돼.
      notes:
        - phrase: sit with me
          meaning: 나랑 같이 앉다
          explanation: 미국 학교 식당에서 이 말은 같이 밥 먹고 어울리자는 초대예요.
    - id: s-4214-14
      speaker: Siwoo
      english: That's nice of you.
      korean: 챙겨 줘서 고마워.
      notes:
        - phrase: nice of you
          meaning: 친절하구나
          explanation: 상대의 배려에 고마움을 나타내요. 전치사는 for가 아니라 of예요.
    - id: s-4214-15
      speaker: Hailey
      english: Oh, there's the bell.
      korean: 아, 종 친다.
    - id: s-4214-16
      speaker: Siwoo
      english: Is the room far?
      korean: 교실 멀어?
    - id: s-4214-17
      speaker: Hailey
      english: Very far. Walk fast!
      korean: 엄청 멀어. 빨리 걸어!

- id: d-4215
  level: A1
  topic: School
  title: Two minutes before the bell
  voices: { Mason: male, Teacher: female }
  sentences:
    - id: s-4215-00
      speaker: Mason
      english: Can I go to the restroom?
      korean: 화장실 다녀와도 돼요?
      notes:
        - phrase: restroom
          meaning: 화장실
          explanation: 미국에서 toilet은 주로 변기를 뜻해서, 장소는 restroom이나 bathroom이라고 해요.
    - id: s-4215-01
      speaker: Teacher
      english: Class ends in two minutes. Can you wait?
      korean: 2분 뒤면 수업 끝나는데. 참을 수 있겠니?
    - id: s-4215-02
      speaker: Mason
      english: I really can't.
      korean: 정말 못 참겠어요.
    - id: s-4215-03
      speaker: Teacher
      english: Okay, go!
      korean: 그래, 얼른 가!

- id: d-4216
  level: A1
  topic: School
  title: Homework before games
  voices: { Dad: male, Ruby: female }
  sentences:
    - id: s-4216-00
      speaker: Ruby
      english: Dad, can I play a game?
      korean: 아빠, 게임해도 돼요?
    - id: s-4216-01
      speaker: Dad
      english: Do your homework first.
      korean: 숙제부터 해.
      notes:
        - phrase: Do your homework
          meaning: 숙제를 하다
          explanation: homework는 아무리 많아도 s를 붙이지 않아요.
    - id: s-4216-02
      speaker: Ruby
      english: But I don't get it.
      korean: 그런데 이해가 안 돼요.
      notes:
        - phrase: don't get it
          meaning: 이해가 안 되다
          explanation: 대화에서는 get을 understand 대신 많이 써요.
    - id: s-4216-03
      speaker: Dad
      english: Show me. I'm great at math.
      korean: 보여 줘. 아빠가 수학은 잘해.
    - id: s-4216-04
      speaker: Ruby
      english: It's number four.
      korean: 4번 문제요.
    - id: s-4216-05
      speaker: Dad
      english: Is the answer twenty?
      korean: 답이 20이니?
    - id: s-4216-06
      speaker: Ruby
      english: No, the book says sixteen.
      korean: 아니요, 책에는 16이라고 나와요.
    - id: s-4216-07
      speaker: Dad
      english: Then let's read the question again.
      spoken: Then let's reed the question again.
      korean: 그럼 문제를 다시 읽어 보자.
    - id: s-4216-08
      speaker: Ruby
      english: Okay. Come and sit here.
      korean: 네. 와서 여기 앉으세요.

- id: d-4217
  level: A1
  topic: School
  title: A cooking class on Tuesdays
  voices: { Harold: male, Clerk: female }
  sentences:
    - id: s-4217-00
      speaker: Harold
      english: I want to take a cooking class.
      korean: 요리 수업을 듣고 싶은데요.
      notes:
        - phrase: take a cooking class
          meaning: 요리 수업을 듣다
          explanation: 수업을 '듣다'는 listen이 아니라 take예요.
    - id: s-4217-01
      speaker: Clerk
      english: Great. Can you cook at all?
      korean: 좋습니다. 요리를 조금이라도 하세요?
    - id: s-4217-02
      speaker: Harold
      english: I can make toast.
      korean: 토스트는 만들 줄 알아요.
    - id: s-4217-03
      speaker: Clerk
      english: Then try our class for beginners.
      korean: 그럼 초급반을 들어 보세요.
      notes:
        - phrase: for beginners
          meaning: 초보자를 위한
          explanation: 수업이나 책 이름 뒤에 붙여 입문용이라는 것을 나타내요.
    - id: s-4217-04
      speaker: Harold
      english: When is it?
      korean: 언제 해요?
    - id: s-4217-05
      speaker: Clerk
      english: Every Tuesday, from seven to nine.
      korean: 매주 화요일 7시부터 9시까지요.
    - id: s-4217-06
      speaker: Harold
      english: Do we eat the food, too?
      korean: 만든 음식을 먹기도 하나요?
    - id: s-4217-07
      speaker: Clerk
      english: Yes, you eat what you make.
      korean: 네, 본인이 만든 걸 드세요.
    - id: s-4217-08
      speaker: Harold
      english: Good. I can start next week.
      korean: 좋네요. 다음 주부터 시작할게요.
      notes:
        - phrase: next week
          meaning: 다음 주에
          explanation: next나 this가 붙은 때 앞에는 보통 in이나 on을 쓰지 않아요.

- id: d-4218
  level: A1
  topic: School
  title: No school today
  voices: { Mom: female, Oliver: male }
  sentences:
    - id: s-4218-00
      speaker: Mom
      english: Oliver, look out the window.
      korean: 올리버, 창밖 좀 봐.
    - id: s-4218-01
      speaker: Oliver
      english: Wow, everything is white!
      korean: 와, 온통 하얘요!
    - id: s-4218-02
      speaker: Mom
      english: It's a snow day. There's no school.
      korean: 눈 때문에 휴교래. 오늘 학교 안 가.
      notes:
        - phrase: snow day
          meaning: 눈으로 휴교하는 날
          explanation: 그냥 눈 오는 날은 snowy day예요. snow day는 학교가 쉬는 날을 말해요.
    - id: s-4218-03
      speaker: Oliver
      english: Yes! Where are my boots?
      korean: 야호! 제 부츠 어디 있어요?

- id: d-4219
  level: A1
  topic: School
  title: Running in gym class
  voices: { Coach: male, Nell: female }
  sentences:
    - id: s-4219-00
      speaker: Coach
      english: Okay, everyone, line up!
      korean: 자, 모두 줄 서!
      notes:
        - phrase: line up
          meaning: 줄을 서다
          explanation: 선생님이 학생들을 모을 때 늘 하는 말이에요. '라이넙'처럼 이어져요.
    - id: s-4219-01
      speaker: Nell
      english: Are we playing basketball today?
      korean: 오늘 농구해요?
    - id: s-4219-02
      speaker: Coach
      english: Yes, but first we run.
      korean: 그래, 하지만 먼저 달리기부터 한다.
    - id: s-4219-03
      speaker: Nell
      english: I can't run. My leg hurts.
      korean: 저 못 뛰어요. 다리가 아파요.
    - id: s-4219-04
      speaker: Coach
      english: That's too bad. No basketball, then.
      korean: 안됐구나. 그럼 농구도 못 하겠네.
      notes:
        - phrase: That's too bad
          meaning: 안됐네요
          explanation: "'너무 나쁘다'가 아니라 아쉬움이나 가벼운 위로를 나타내요."
    - id: s-4219-05
      speaker: Nell
      english: Wait, it feels okay now.
      korean: 잠깐만요, 이제 괜찮은 것 같아요.
    - id: s-4219-06
      speaker: Coach
      english: That was fast!
      korean: 빨리도 낫는구나!
    - id: s-4219-07
      speaker: Coach
      english: Three times around the gym. Go!
      korean: 체육관 세 바퀴. 출발!

- id: d-4220
  level: A1
  topic: School
  title: Studying together on Sunday
  voices: { Imran: male, Becky: female }
  sentences:
    - id: s-4220-00
      speaker: Imran
      english: Are you ready for the history test?
      korean: 역사 시험 준비 다 했어?
      notes:
        - phrase: ready for
          meaning: ~할 준비가 된
          explanation: 뒤에 명사가 오면 for, 동사가 오면 to를 써요.
    - id: s-4220-01
      speaker: Becky
      english: No, I can't remember the dates.
      korean: 아니, 연도가 안 외워져.
    - id: s-4220-02
      speaker: Imran
      english: I know the dates, but not the names.
      korean: 난 연도는 아는데 이름을 몰라.
    - id: s-4220-03
      speaker: Becky
      english: I know all the names!
      korean: 난 이름은 다 아는데!
    - id: s-4220-04
      speaker: Imran
      english: Let's study together on Sunday.
      korean: 일요일에 같이 공부하자.
    - id: s-4220-05
      speaker: Becky
      english: Okay. At the library?
      korean: 좋아. 도서관에서?
    - id: s-4220-06
      speaker: Imran
      english: We can't talk there.
      korean: 거기서는 말을 못 하잖아.
    - id: s-4220-07
      speaker: Becky
      english: Then come over to my house.
      korean: 그럼 우리 집으로 와.
      notes:
        - phrase: come over
          meaning: (집에) 오다
          explanation: over를 붙이면 내가 있는 곳으로 편하게 들르라는 느낌이에요.
    - id: s-4220-08
      speaker: Imran
      english: Sounds good. See you at two.
      korean: 좋아. 2시에 보자.
      notes:
        - phrase: Sounds good
          meaning: 좋아
          explanation: 제안을 듣고 찬성할 때 써요. 주어 That이 빠져도 s는 남아요.

- id: d-4221
  level: A1
  topic: School
  title: What does this word mean?
  voices: { Nayeon: female, Tutor: male }
  sentences:
    - id: s-4221-00
      speaker: Nayeon
      english: What does "tiny" mean?
      korean: tiny가 무슨 뜻이에요?
      notes:
        - phrase: mean
          meaning: ~라는 뜻이다
          explanation: 뜻을 물을 때는 What does로 시작해서 mean으로 끝내요. What means라고 하지 않아요.
    - id: s-4221-01
      speaker: Tutor
      english: It means very, very small.
      korean: 아주아주 작다는 뜻이에요.
    - id: s-4221-02
      speaker: Nayeon
      english: Oh, my apartment is tiny.
      korean: 아, 우리 집은 아주 작아요.
    - id: s-4221-03
      speaker: Tutor
      english: That's a perfect sentence!
      korean: 완벽한 문장이에요!

- id: d-4222
  level: A1
  topic: School
  title: Meeting my daughter's teacher
  voices: { Mrs. Seo: female, Mr. Gray: male }
  sentences:
    - id: s-4222-00
      speaker: Mrs. Seo
      english: Hello, I'm Emma's mom.
      korean: 안녕하세요, 에마 엄마예요.
    - id: s-4222-01
      speaker: Mr. Gray
      english: Come in! Sorry about the small chairs.
      korean: 들어오세요! 의자가 작아서 죄송해요.
      notes:
        - phrase: Sorry about
          meaning: ~해서 미안해요
          explanation: 불편을 준 물건이나 상황을 about 뒤에 명사로 말해요.
    - id: s-4222-02
      speaker: Mrs. Seo
      english: How is she doing in class?
      korean: 아이가 수업에서 잘하고 있나요?
      notes:
        - phrase: How is she doing
          meaning: 잘하고 있나요
          explanation: 안부뿐 아니라 공부나 적응이 어떤지 물을 때도 써요.
    - id: s-4222-03
      speaker: Mr. Gray
      english: Very well. She loves numbers.
      korean: 아주 잘해요. 숫자를 정말 좋아해요.
    - id: s-4222-04
      speaker: Mr. Gray
      english: But reading is a little hard for her.
      korean: 그런데 읽기는 조금 어려워해요.
    - id: s-4222-05
      speaker: Mrs. Seo
      english: We speak Korean at home.
      korean: 저희가 집에서는 한국어를 써요.
    - id: s-4222-06
      speaker: Mrs. Seo
      english: Is that a problem?
      korean: 그게 문제가 될까요?
    - id: s-4222-07
      speaker: Mr. Gray
      english: No, that's great. Please don't stop.
      korean: 아니요, 아주 좋아요. 계속 그렇게 하세요.
    - id: s-4222-08
      speaker: Mrs. Seo
      english: Then how can I help her?
      korean: 그럼 제가 어떻게 도와주면 될까요?
    - id: s-4222-09
      speaker: Mr. Gray
      english: Read together for ten minutes a day.
      spoken: Reed together for ten minutes a day.
      korean: 하루에 10분씩 같이 책을 읽으세요.
      notes:
        - phrase: a day
          meaning: 하루에
          explanation: 시간이나 횟수 뒤의 a는 '~마다'라는 뜻이에요.
    - id: s-4222-10
      speaker: Mrs. Seo
      english: I can do that.
      korean: 그건 할 수 있어요.
    - id: s-4222-11
      speaker: Mrs. Seo
      english: Does she have friends? She's very shy.
      korean: 친구는 있나요? 아이가 수줍음이 많아서요.
      notes:
        - phrase: shy
          meaning: 수줍음이 많은
          explanation: 낯을 가리는 성격을 말해요. 실수해서 창피한 것은 embarrassed예요.
    - id: s-4222-12
      speaker: Mr. Gray
      english: Shy? She talks all day!
      korean: 수줍음이요? 하루 종일 말하는데요!
    - id: s-4222-13
      speaker: Mrs. Seo
      english: My Emma? What does she talk about?
      korean: 우리 에마가요? 무슨 얘기를 해요?
    - id: s-4222-14
      speaker: Mr. Gray
      english: You, most of the time.
      korean: 주로 어머님 얘기요.
      notes:
        - phrase: most of the time
          meaning: 대부분, 주로
          explanation: 늘 그런 건 아니지만 거의 그렇다는 뜻으로 usually와 비슷해요.
    - id: s-4222-15
      speaker: Mr. Gray
      english: Look, this is her picture of you.
      korean: 보세요, 아이가 그린 어머님 그림이에요.
    - id: s-4222-16
      speaker: Mrs. Seo
      english: Oh, can I take it home?
      korean: 어머, 집에 가져가도 될까요?
      notes:
        - phrase: take it home
          meaning: 집에 가져가다
          explanation: 여기서 다른 곳으로 가져가는 것은 take, 이쪽으로 가져오는 것은 bring이에요.

- id: d-4223
  level: A1
  topic: School
  title: Things for the first day of school
  voices: { Dad: male, Ava: female }
  sentences:
    - id: s-4223-00
      speaker: Dad
      english: School starts tomorrow. Let's check your bag.
      korean: 내일 개학이네. 가방 확인해 보자.
      notes:
        - phrase: School starts
          meaning: 개학하다
          explanation: "'개학'이라는 단어 없이 School starts라고 하면 돼요."
    - id: s-4223-01
      speaker: Ava
      english: I have pencils and three notebooks.
      korean: 연필이랑 공책 세 권 있어요.
    - id: s-4223-02
      speaker: Dad
      english: Do you have scissors?
      korean: 가위는 있어?
      notes:
        - phrase: scissors
          meaning: 가위
          explanation: 날이 두 개라서 하나여도 복수형으로 써요. c는 소리 나지 않아요.
    - id: s-4223-03
      speaker: Ava
      english: Yes, they're in my pencil case.
      korean: 네, 필통에 있어요.
    - id: s-4223-04
      speaker: Dad
      english: Why is your bear in here?
      korean: 곰 인형은 왜 여기 들어 있어?
    - id: s-4223-05
      speaker: Ava
      english: He wants to see my school.
      korean: 얘가 우리 학교를 보고 싶대요.
    - id: s-4223-06
      speaker: Dad
      english: Is he a little scared?
      korean: 곰이 조금 무섭대?
    - id: s-4223-07
      speaker: Ava
      english: Yes, just a little.
      korean: 네, 아주 조금요.
    - id: s-4223-08
      speaker: Dad
      english: Then he can go with you.
      korean: 그럼 같이 가도 돼.

- id: d-4224
  level: A1
  topic: School
  title: An A on the spelling test
  voices: { Gabe: male, Grandma: female }
  sentences:
    - id: s-4224-00
      speaker: Gabe
      english: Look, Grandma! I got an A!
      spoken: Look, Grandma! I got an ay!
      korean: 할머니, 보세요! 저 A 받았어요!
      notes:
        - phrase: an A
          meaning: A 학점
          explanation: A는 모음 소리로 시작해서 앞에 an을 써요. B는 a B예요.
    - id: s-4224-01
      speaker: Grandma
      english: I'm so proud of you!
      korean: 정말 기특하구나!
      notes:
        - phrase: proud of you
          meaning: 네가 자랑스러운
          explanation: 영어에서는 작은 성취에도 자주 하는 칭찬이에요.
    - id: s-4224-02
      speaker: Grandma
      english: Let's put it on the fridge.
      korean: 냉장고에 붙여 놓자.

- id: d-4225
  level: A1
  topic: School
  title: A jacket in the lost and found
  voices: { Maya: female, Janitor: male }
  sentences:
    - id: s-4225-00
      speaker: Maya
      english: Excuse me, I'm looking for my jacket.
      korean: 저기요, 제 재킷을 찾고 있는데요.
      notes:
        - phrase: looking for
          meaning: ~을 찾고 있는
          explanation: 찾는 중일 때는 look for, 찾아냈을 때는 find를 써요.
    - id: s-4225-01
      speaker: Janitor
      english: Let's check the lost and found.
      korean: 분실물 보관함을 보자꾸나.
      notes:
        - phrase: lost and found
          meaning: 분실물 보관소
          explanation: 잃어버린 것과 주운 것이 모이는 곳이라는 뜻이에요.
    - id: s-4225-02
      speaker: Janitor
      english: What color is it?
      korean: 무슨 색이니?
    - id: s-4225-03
      speaker: Maya
      english: It's black.
      korean: 검은색이요.
    - id: s-4225-04
      speaker: Janitor
      english: I have eleven black jackets here.
      korean: 여기 검은 재킷이 열한 벌이야.
    - id: s-4225-05
      speaker: Maya
      english: Mine has candy in the pocket.
      korean: 제 건 주머니에 사탕이 들어 있어요.
    - id: s-4225-06
      speaker: Janitor
      english: Is this it?
      korean: 이거니?
    - id: s-4225-07
      speaker: Maya
      english: That's it! Do you want some candy?
      korean: 그거예요! 사탕 드실래요?
    - id: s-4225-08
      speaker: Janitor
      english: No, just write your name in it.
      korean: 됐다, 안에 이름이나 써 두렴.

- id: d-4226
  level: A1
  topic: School
  title: Joining the music club
  voices: { Andy: male, Keiko: female }
  sentences:
    - id: s-4226-00
      speaker: Andy
      english: Hi! Do you like music?
      korean: 안녕! 음악 좋아해?
    - id: s-4226-01
      speaker: Andy
      english: Our club needs new members.
      korean: 우리 동아리에서 신입 회원을 뽑고 있어.
      notes:
        - phrase: club
          meaning: 동아리
          explanation: 학교 동아리는 circle이 아니라 club이라고 해요.
    - id: s-4226-02
      speaker: Keiko
      english: I can't sing at all.
      korean: 난 노래를 전혀 못해.
      notes:
        - phrase: at all
          meaning: 전혀
          explanation: 부정문 끝에 붙여 강조해요. '애롤'처럼 이어져요.
    - id: s-4226-03
      speaker: Andy
      english: Can you play anything?
      korean: 다룰 줄 아는 악기는 있어?
    - id: s-4226-04
      speaker: Keiko
      english: I play the drums a little.
      korean: 드럼을 조금 쳐.
    - id: s-4226-05
      speaker: Andy
      english: Perfect! We meet on Fridays after school.
      korean: 딱이다! 우린 금요일 방과 후에 모여.
      notes:
        - phrase: after school
          meaning: 방과 후에
          explanation: 학교 건물이 아니라 일과를 뜻해서 the를 붙이지 않아요.
    - id: s-4226-06
      speaker: Keiko
      english: How many people are in the club?
      korean: 동아리에 몇 명 있어?
    - id: s-4226-07
      speaker: Andy
      english: Six. We're in the music room.
      korean: 여섯 명. 우린 음악실에 있어.
    - id: s-4226-08
      speaker: Keiko
      english: Okay, see you on Friday.
      korean: 알았어, 금요일에 봐.

- id: d-4227
  level: A1
  topic: School
  title: Time's up
  voices: { Teacher: female, Dylan: male }
  sentences:
    - id: s-4227-00
      speaker: Teacher
      english: Time's up. Pencils down, please.
      korean: 시간 다 됐어요. 연필 내려놓으세요.
      notes:
        - phrase: Time's up
          meaning: 시간이 다 됐다
          explanation: 여기서 up은 '위로'가 아니라 '끝난'이라는 뜻이에요.
    - id: s-4227-01
      speaker: Dylan
      english: Wait, I just need one second!
      korean: 잠깐만요, 딱 1초만요!
    - id: s-4227-02
      speaker: Teacher
      english: No more answers, Dylan.
      korean: 답은 더 쓰면 안 돼요, 딜런.
    - id: s-4227-03
      speaker: Dylan
      english: It's not an answer. It's my name!
      korean: 답이 아니에요. 제 이름이에요!

- id: d-4228
  level: A1
  topic: School
  title: What do you study?
  voices: { Elsa: female, Kwan: male }
  sentences:
    - id: s-4228-00
      speaker: Elsa
      english: Are you a student here?
      korean: 이 학교 학생이에요?
    - id: s-4228-01
      speaker: Kwan
      english: Yes, it's my first year.
      korean: 네, 1학년이에요.
    - id: s-4228-02
      speaker: Elsa
      english: What's your major?
      korean: 전공이 뭐예요?
      notes:
        - phrase: major
          meaning: 전공
          explanation: 대학생끼리 처음 만나면 꼭 나오는 말이에요. 앞 음절에 힘을 줘요.
    - id: s-4228-03
      speaker: Kwan
      english: Art. But I have to take math, too.
      korean: 미술이요. 그런데 수학도 들어야 해요.
      notes:
        - phrase: have to
          meaning: ~해야 한다
          explanation: v가 f 소리로 바뀌어 '해프터'처럼 들려요.
    - id: s-4228-04
      speaker: Kwan
      english: People say the teacher is boring.
      korean: 교수님이 지루하다고들 하던데요.
    - id: s-4228-05
      speaker: Elsa
      english: Oh, do they?
      korean: 아, 그래요?
    - id: s-4228-06
      speaker: Kwan
      english: Yes. Are you in that class, too?
      korean: 네. 그 수업 들으세요?
    - id: s-4228-07
      speaker: Elsa
      english: I teach it. See you at ten.
      korean: 제가 가르쳐요. 10시에 봐요.

- id: d-4229
  level: A1
  topic: School
  title: A class trip to the zoo
  voices: { Ms. Bell: female, Eric: male, Driver: male-2 }
  sentences:
    - id: s-4229-00
      speaker: Ms. Bell
      english: Is everyone on the bus?
      korean: 다들 버스에 탔니?
    - id: s-4229-01
      speaker: Eric
      english: Yes! I love field trips!
      korean: 네! 전 현장 학습이 너무 좋아요!
      notes:
        - phrase: field trips
          meaning: 현장 학습
          explanation: 학교에서 박물관이나 동물원으로 가는 견학을 말해요.
    - id: s-4229-02
      speaker: Driver
      english: Please stay in your seats, kids.
      korean: 얘들아, 자리에 앉아 있으렴.
    - id: s-4229-03
      speaker: Eric
      english: How far is the zoo?
      korean: 동물원까지 얼마나 멀어요?
    - id: s-4229-04
      speaker: Driver
      english: About one hour.
      korean: 한 시간쯤 걸린단다.
    - id: s-4229-05
      speaker: Eric
      english: Can I eat my lunch now?
      korean: 지금 도시락 먹어도 돼요?
    - id: s-4229-06
      speaker: Ms. Bell
      english: Eric, it's eight in the morning.
      korean: 에릭, 지금 아침 8시야.
    - id: s-4229-07
      speaker: Eric
      english: Okay. Are we there yet?
      korean: 네. 아직 멀었어요?
      notes:
        - phrase: Are we there yet
          meaning: 아직 멀었어요?
          explanation: 차 안에서 아이들이 조를 때 하는 대표적인 말이에요.
    - id: s-4229-08
      speaker: Driver
      english: We're still at the school!
      korean: 아직 학교란다!

- id: d-4230
  level: A1
  topic: School
  title: I can't see the board
  voices: { Mr. Ross: male, Isabel: female }
  sentences:
    - id: s-4230-00
      speaker: Mr. Ross
      english: Isabel, please read this out loud.
      korean: 이저벨, 이걸 소리 내서 읽어 보렴.
      notes:
        - phrase: out loud
          meaning: 소리 내어
          explanation: 크게 외치라는 게 아니라 남에게 들리게 하라는 뜻이에요.
    - id: s-4230-01
      speaker: Isabel
      english: I can't see it from here.
      korean: 여기서는 안 보여요.
    - id: s-4230-02
      speaker: Mr. Ross
      english: Come and sit in the front row.
      korean: 맨 앞줄에 와서 앉으렴.
      notes:
        - phrase: the front row
          meaning: 맨 앞줄
          explanation: 옆으로 늘어선 좌석 줄은 row, 서서 기다리는 줄은 line이에요.
    - id: s-4230-03
      speaker: Mr. Ross
      english: Don't you have glasses?
      korean: 너 안경 있지 않니?
    - id: s-4230-04
      speaker: Isabel
      english: They're new, and I look funny.
      korean: 새 안경인데 쓰면 이상해 보여요.
    - id: s-4230-05
      speaker: Mr. Ross
      english: I wear glasses, too. Show me.
      korean: 선생님도 안경 쓰잖아. 보여 줘 봐.
    - id: s-4230-06
      speaker: Isabel
      english: Okay, but don't laugh.
      korean: 네, 그런데 웃지 마세요.
    - id: s-4230-07
      speaker: Mr. Ross
      english: They look great on you.
      korean: 아주 잘 어울리는데.
      notes:
        - phrase: look great on you
          meaning: 잘 어울리다
          explanation: 옷이나 안경을 주어로 하고 사람은 on 뒤에 말해요.
    - id: s-4230-08
      speaker: Isabel
      english: Oh! I can see everything now.
      korean: 와! 이제 다 보여요.

- id: d-4231
  level: A1
  topic: School
  title: The last day before summer
  voices: { Cody: male, Jenna: female }
  sentences:
    - id: s-4231-00
      speaker: Cody
      english: School's out! No more homework!
      korean: 방학이다! 이제 숙제 없다!
      notes:
        - phrase: School's out
          meaning: 학교가 끝났다
          explanation: 그날 수업이 끝났을 때도, 방학이 시작됐을 때도 써요.
    - id: s-4231-01
      speaker: Jenna
      english: Don't forget the summer reading list.
      korean: 여름 방학 독서 목록 잊지 마.
    - id: s-4231-02
      speaker: Cody
      english: What list?
      korean: 무슨 목록?
    - id: s-4231-03
      speaker: Jenna
      english: The one you're sitting on.
      korean: 네가 깔고 앉은 그거.

- id: d-4232
  level: A1
  topic: School
  title: My first piano lesson
  voices: { Teacher: male, Gloria: female }
  sentences:
    - id: s-4232-00
      speaker: Gloria
      english: Am I too old for piano lessons?
      korean: 피아노 배우기엔 제가 너무 나이가 많나요?
      notes:
        - phrase: too old for
          meaning: ~하기엔 나이가 많은
          explanation: for 뒤에 명사를 붙여요. 너무 어리면 too young for예요.
    - id: s-4232-01
      speaker: Teacher
      english: Of course not.
      korean: 전혀 아니에요.
      notes:
        - phrase: Of course not
          meaning: 당연히 아니죠
          explanation: 아니라고 강하게 답할 때는 not을 꼭 붙여요. 빼면 뜻이 반대가 돼요.
    - id: s-4232-02
      speaker: Teacher
      english: One of my students is ninety.
      korean: 제 학생 중 한 분은 아흔이세요.
    - id: s-4232-03
      speaker: Gloria
      english: Oh, I'm only seventy!
      korean: 어머, 전 겨우 일흔인데!
    - id: s-4232-04
      speaker: Teacher
      english: Put your right hand here.
      korean: 오른손을 여기 올리세요.
    - id: s-4232-05
      speaker: Teacher
      english: Now play these three keys slowly.
      korean: 이제 이 건반 세 개를 천천히 쳐 보세요.
      notes:
        - phrase: keys
          meaning: 건반
          explanation: 열쇠뿐 아니라 피아노 건반과 컴퓨터 자판도 key라고 해요.
    - id: s-4232-06
      speaker: Gloria
      english: Hey, I know this song!
      korean: 어, 저 이 노래 알아요!
    - id: s-4232-07
      speaker: Teacher
      english: See? You're playing the piano.
      korean: 보세요. 피아노를 치고 계시잖아요.

- id: d-4233
  level: A1
  topic: School
  title: Three people, one poster
  voices: { Lacey: female, Amos: male, Yong: male-2 }
  sentences:
    - id: s-4233-00
      speaker: Lacey
      english: We need to make a poster about whales.
      korean: 우리 고래에 대한 포스터를 만들어야 해.
    - id: s-4233-01
      speaker: Amos
      english: I can draw the pictures.
      korean: 그림은 내가 그릴게.
      notes:
        - phrase: I can
          meaning: 내가 할게
          explanation: 능력뿐 아니라 일을 맡겠다고 나설 때도 써요.
    - id: s-4233-02
      speaker: Lacey
      english: Good. I can write the words.
      korean: 좋아. 글은 내가 쓸게.
    - id: s-4233-03
      speaker: Amos
      english: What about you, Yong?
      korean: 용, 너는?
    - id: s-4233-04
      speaker: Yong
      english: I can bring snacks.
      korean: 난 간식을 가져올게.
      notes:
        - phrase: snacks
          meaning: 간식
          explanation: 과자만이 아니라 과일이나 빵처럼 끼니 사이에 먹는 것은 다 snack이에요.
    - id: s-4233-05
      speaker: Lacey
      english: That's not fair!
      korean: 그건 불공평하지!
      notes:
        - phrase: not fair
          meaning: 불공평한
          explanation: 몫이나 규칙이 한쪽에만 유리하다고 항의할 때 써요.
    - id: s-4233-06
      speaker: Yong
      english: Okay, I can speak to the class.
      korean: 알았어, 발표는 내가 할게.
    - id: s-4233-07
      speaker: Amos
      english: Great. Let's start after lunch.
      korean: 좋아. 점심 먹고 시작하자.

- id: d-4234
  level: A1
  topic: School
  title: Three or tree?
  voices: { Tutor: female, Gunwoo: male }
  sentences:
    - id: s-4234-00
      speaker: Tutor
      english: "Repeat after me: three, tree."
      korean: 따라 해 보세요. three, tree.
      notes:
        - phrase: Repeat after me
          meaning: 따라 하세요
          explanation: 말을 따라 하라고 할 때 써요. Follow me는 보통 따라오라는 뜻이에요.
    - id: s-4234-01
      speaker: Gunwoo
      english: They sound the same to me.
      korean: 저한테는 똑같이 들려요.
    - id: s-4234-02
      speaker: Tutor
      english: Look at my mouth. Three.
      korean: 제 입을 보세요. three.
    - id: s-4234-03
      speaker: Gunwoo
      english: I can see your tongue!
      korean: 혀가 보여요!
    - id: s-4234-04
      speaker: Tutor
      english: Yes! Now you try.
      korean: 맞아요! 이제 직접 해 보세요.

- id: d-4235
  level: A1
  topic: School
  title: Who is picking you up?
  voices: { Teacher: female, Finn: male }
  sentences:
    - id: s-4235-00
      speaker: Teacher
      english: Finn, why are you still here?
      korean: 핀, 왜 아직 여기 있니?
    - id: s-4235-01
      speaker: Finn
      english: I'm waiting for my dad.
      korean: 아빠를 기다리고 있어요.
      notes:
        - phrase: waiting for
          meaning: ~를 기다리는
          explanation: 기다리는 대상 앞에 for를 꼭 넣어요.
    - id: s-4235-02
      speaker: Teacher
      english: Does he usually pick you up?
      korean: 평소에도 아빠가 데리러 오시니?
      notes:
        - phrase: pick you up
          meaning: 데리러 오다
          explanation: 주로 차로 데리러 올 때 써요. 데려다주는 것은 drop you off예요.
    - id: s-4235-03
      speaker: Finn
      english: No, but Mom is away this week.
      korean: 아니요, 그런데 이번 주는 엄마가 안 계세요.
    - id: s-4235-04
      speaker: Teacher
      english: Do you know his phone number?
      korean: 아빠 전화번호 아니?
    - id: s-4235-05
      speaker: Finn
      english: Yes, it's in my bag.
      korean: 네, 가방에 있어요.
    - id: s-4235-06
      speaker: Teacher
      english: Wait, a man is running this way.
      korean: 잠깐, 어떤 분이 이쪽으로 뛰어오시네.
    - id: s-4235-07
      speaker: Finn
      english: That's him! Dad, over here!
      korean: 우리 아빠예요! 아빠, 여기요!
