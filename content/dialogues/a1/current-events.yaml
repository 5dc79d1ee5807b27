- id: d-6600
  level: A1
  topic: Current Events
  title: Another heat warning
  voices: { Dana: female, Minho: male }
  sentences:
    - id: s-6600-00
      speaker: Dana
      english: Why is your phone so loud?
      korean: 휴대폰 소리가 왜 그렇게 커?
    - id: s-6600-01
      speaker: Minho
      english: It's another heat warning.
      korean: 또 폭염 경보 문자야.
      notes:
        - phrase: heat warning
          meaning: 폭염 경보
          explanation: warning의 앞부분은 '와'가 아니라 '워'에 가깝게 소리 내요.

- id: d-6601
  level: A1
  topic: Current Events
  title: Bad air this morning
  voices: { Mom: female, Leo: male }
  sentences:
    - id: s-6601-00
      speaker: Leo
      english: Mom, where's the mountain?
      korean: 엄마, 산이 어디 갔어요?
    - id: s-6601-01
      speaker: Leo
      english: I can't see it today.
      korean: 오늘은 안 보여요.
    - id: s-6601-02
      speaker: Mom
      english: The air is bad again.
      korean: 공기가 또 안 좋구나.
      notes:
        - phrase: The air is bad
          meaning: 공기가 나쁘다
          explanation: 미세먼지가 심한 날, 일상 대화에서는 fine dust보다 이 말을 많이 써요.
    - id: s-6601-03
      speaker: Leo
      english: Can I still play soccer?
      korean: 그래도 축구 해도 돼요?
    - id: s-6601-04
      speaker: Mom
      english: Not today. Put on your mask.
      korean: 오늘은 안 돼. 마스크 써.
      notes:
        - phrase: Put on
          meaning: 쓰다, 입다
          explanation: 마스크, 모자, 신발 모두 몸에 걸치는 동작은 put on이에요.
    - id: s-6601-05
      speaker: Leo
      english: But it hurts my ears.
      korean: 근데 그거 쓰면 귀 아파요.
    - id: s-6601-06
      speaker: Mom
      english: Try this one. It's soft.
      korean: 이걸로 써 봐. 부드러워.
    - id: s-6601-07
      speaker: Leo
      english: What about tomorrow?
      korean: 내일은요?
      notes:
        - phrase: What about
          meaning: ~은 어때요?
          explanation: 같은 질문을 대상만 바꿔 다시 물을 때 써요.
    - id: s-6601-08
      speaker: Mom
      english: The news says it's fine tomorrow.
      korean: 뉴스에서 내일은 괜찮대.

- id: d-6602
  level: A1
  topic: Current Events
  title: Eggs are in the news
  voices: { Walt: male, Rosa: female }
  sentences:
    - id: s-6602-00
      speaker: Walt
      english: Look, eggs are in the news.
      korean: 이것 봐, 달걀이 뉴스에 나왔어.
      notes:
        - phrase: in the news
          meaning: 뉴스에 나오는
          explanation: 요즘 화제라는 뜻이에요. news의 끝소리는 s가 아니라 z예요.
    - id: s-6602-01
      speaker: Rosa
      english: Why? Are they expensive again?
      korean: 왜? 또 비싸졌어?
    - id: s-6602-02
      speaker: Walt
      english: Yes, eight dollars a dozen.
      korean: 응, 열두 개에 8달러야.
    - id: s-6602-03
      speaker: Rosa
      english: That's crazy! What's the problem?
      korean: 말도 안 돼! 뭐가 문제래?
      notes:
        - phrase: That's crazy
          meaning: 말도 안 돼
          explanation: 욕이 아니라, 믿기 힘든 소식에 가볍게 놀라는 말이에요.
    - id: s-6602-04
      speaker: Walt
      english: A lot of chickens are sick.
      korean: 병에 걸린 닭이 많대.
    - id: s-6602-05
      speaker: Rosa
      english: Oh, those poor farmers.
      korean: 저런, 농가들 어떡해.
      notes:
        - phrase: poor
          meaning: 안쓰러운
          explanation: 여기서는 가난하다는 뜻이 아니라 딱하게 여기는 마음을 나타내요.
    - id: s-6602-06
      speaker: Walt
      english: How many eggs do we have?
      korean: 우리 달걀 몇 개 있지?
    - id: s-6602-07
      speaker: Rosa
      english: Two, and they're for my cake.
      korean: 두 개. 그건 내 케이크에 쓸 거야.
    - id: s-6602-08
      speaker: Walt
      english: Okay, just bread for me, then.
      korean: 알았어, 그럼 난 빵만 먹을게.

- id: d-6603
  level: A1
  topic: Current Events
  title: At the polling place
  voices: { Worker: female, Omar: male }
  sentences:
    - id: s-6603-00
      speaker: Worker
      english: Good morning. Are you here to vote?
      korean: 안녕하세요. 투표하러 오셨어요?
      notes:
        - phrase: here to
          meaning: ~하러 온
          explanation: be here to 뒤에 동사를 붙이면 찾아온 목적이 돼요.
    - id: s-6603-01
      speaker: Omar
      english: Yes. Is this the right line?
      korean: 네. 이 줄 맞나요?
    - id: s-6603-02
      speaker: Worker
      english: It is. What's your last name?
      korean: 맞아요. 성이 어떻게 되세요?
      notes:
        - phrase: last name
          meaning: 성
          explanation: 영어에서는 성이 이름 뒤에 와서 last라고 해요.
    - id: s-6603-03
      speaker: Omar
      english: Hassan. I live on King Street.
      korean: 하산이요. 킹 스트리트에 살아요.
    - id: s-6603-04
      speaker: Worker
      english: I see your name. Please sign here.
      korean: 성함 있네요. 여기 서명해 주세요.
      notes:
        - phrase: sign here
          meaning: 여기 서명하다
          explanation: sign은 동사예요. 서류에 한 '사인'은 signature라고 해요.
    - id: s-6603-05
      speaker: Omar
      english: Can my little girl come with me?
      korean: 저희 딸아이도 같이 들어가도 되나요?
    - id: s-6603-06
      speaker: Worker
      english: Of course. Here's your ballot.
      korean: 그럼요. 여기 투표용지 받으세요.
    - id: s-6603-07
      speaker: Omar
      english: Wow, there are so many names.
      korean: 와, 이름이 정말 많네요.
    - id: s-6603-08
      speaker: Worker
      english: There are more on the back.
      korean: 뒷면에도 더 있어요.
      notes:
        - phrase: on the back
          meaning: 뒷면에
          explanation: 종이의 면에는 on을 써요. 앞면은 on the front예요.
    - id: s-6603-09
      speaker: Omar
      english: Can I use my pencil?
      korean: 제 연필 써도 돼요?
    - id: s-6603-10
      speaker: Worker
      english: No, please use the black pen.
      korean: 아니요, 검은 펜을 써 주세요.
    - id: s-6603-11
      speaker: Worker
      english: And no pictures, please.
      korean: 그리고 사진은 찍으시면 안 돼요.
    - id: s-6603-12
      speaker: Omar
      english: Okay. Where does my ballot go?
      korean: 네. 투표용지는 어디에 넣어요?
    - id: s-6603-13
      speaker: Worker
      english: In that box by the door.
      korean: 문 옆에 있는 저 함에요.
      notes:
        - phrase: by the door
          meaning: 문 옆에
          explanation: 장소 앞의 by는 바로 가까이에 있다는 뜻이에요.
    - id: s-6603-14
      speaker: Omar
      english: Is that all?
      korean: 그게 다예요?
    - id: s-6603-15
      speaker: Worker
      english: That's all. Then you get a sticker.
      korean: 네. 끝나면 스티커를 드려요.
    - id: s-6603-16
      speaker: Omar
      english: Can she have one, too?
      korean: 아이도 하나 받을 수 있을까요?
    - id: s-6603-17
      speaker: Worker
      english: Sure, we have some for kids.
      korean: 그럼요, 어린이용도 있어요.

- id: d-6604
  level: A1
  topic: Current Events
  title: A robot on our street
  voices: { Grandpa: male, Zoe: female }
  sentences:
    - id: s-6604-00
      speaker: Grandpa
      english: Zoe, that box is moving!
      korean: 조이야, 저 상자가 움직인다!
    - id: s-6604-01
      speaker: Zoe
      english: It's a robot, Grandpa.
      korean: 로봇이에요, 할아버지.
      notes:
        - phrase: robot
          meaning: 로봇
          explanation: "'로우밧'에 가깝게, 첫음절에 힘을 줘요."
    - id: s-6604-02
      speaker: Zoe
      english: It brings food to people.
      korean: 사람들한테 음식을 갖다줘요.
    - id: s-6604-03
      speaker: Grandpa
      english: Who's driving it?
      korean: 운전은 누가 하니?
    - id: s-6604-04
      speaker: Zoe
      english: No one. It has cameras.
      korean: 아무도 안 해요. 카메라가 달려 있어요.
      notes:
        - phrase: No one
          meaning: 아무도 ~않다
          explanation: 이미 부정의 뜻이 있어서 not을 또 붙이지 않아요.
    - id: s-6604-05
      speaker: Grandpa
      english: Does it stop at red lights?
      korean: 빨간불에는 서니?
      notes:
        - phrase: red lights
          meaning: 빨간불
          explanation: 신호등은 traffic light인데, 말할 때는 흔히 light로 줄여요.
    - id: s-6604-06
      speaker: Zoe
      english: Yes, look. It's waiting now.
      korean: 네, 보세요. 지금 기다리잖아요.
    - id: s-6604-07
      speaker: Grandpa
      english: Your father can learn from it.
      korean: 네 아빠가 보고 배우면 되겠구나.

- id: d-6605
  level: A1
  topic: Current Events
  title: The new bag rule
  voices: { Clerk: male, Yuna: female }
  sentences:
    - id: s-6605-00
      speaker: Yuna
      english: Can I have a plastic bag?
      korean: 비닐봉지 하나 주시겠어요?
      notes:
        - phrase: plastic bag
          meaning: 비닐봉지
          explanation: vinyl bag이라고 하지 않아요. 얇은 비닐도 plastic이에요.
    - id: s-6605-01
      speaker: Clerk
      english: Sorry, we don't have them anymore.
      korean: 죄송하지만 이제는 없어요.
    - id: s-6605-02
      speaker: Clerk
      english: It's a new city rule.
      korean: 시에서 새로 정한 규정이에요.
    - id: s-6605-03
      speaker: Yuna
      english: Oh, right. A paper bag, then.
      korean: 아, 맞다. 그럼 종이봉투로 주세요.

- id: d-6606
  level: A1
  topic: Current Events
  title: News on paper
  voices: { Priya: female, Frank: male }
  sentences:
    - id: s-6606-00
      speaker: Priya
      english: Do you still get the newspaper?
      korean: 아직도 종이 신문 받아 보세요?
      notes:
        - phrase: get the newspaper
          meaning: 신문을 받아 보다
          explanation: 정기 구독한다는 말을 get 하나로 쉽게 할 수 있어요.
    - id: s-6606-01
      speaker: Frank
      english: Yes, every morning at six.
      korean: 네, 매일 아침 6시에 와요.
    - id: s-6606-02
      speaker: Priya
      english: I read the news on my phone.
      spoken: I reed the news on my phone.
      korean: 저는 뉴스를 휴대폰으로 봐요.
      notes:
        - phrase: on my phone
          meaning: 휴대폰으로
          explanation: 화면으로 보는 것에는 with가 아니라 on을 써요.
    - id: s-6606-03
      speaker: Priya
      english: It's fast, and it's free.
      korean: 빠르고 공짜잖아요.
    - id: s-6606-04
      speaker: Frank
      english: But the words are too small.
      korean: 그런데 글씨가 너무 작아요.
    - id: s-6606-05
      speaker: Priya
      english: You can make them big.
      korean: 크게 키울 수 있어요.
    - id: s-6606-06
      speaker: Frank
      english: Do you read the whole story?
      spoken: Do you reed the whole story?
      korean: 기사를 끝까지 다 읽어요?
      notes:
        - phrase: story
          meaning: 기사
          explanation: 뉴스 기사 한 건도 story라고 불러요.
    - id: s-6606-07
      speaker: Priya
      english: Well, no. Just the first line.
      korean: 음, 아니요. 첫 줄만요.
    - id: s-6606-08
      speaker: Frank
      english: Here, take mine. Page five is good.
      korean: 자, 제 거 가져가요. 5면이 재밌어요.

- id: d-6607
  level: A1
  topic: Current Events
  title: A big storm is coming
  voices: { Nora: female, Dad: male, Eli: male-2 }
  sentences:
    - id: s-6607-00
      speaker: Nora
      english: Dad, come and watch the news.
      korean: 아빠, 와서 뉴스 좀 보세요.
    - id: s-6607-01
      speaker: Nora
      english: A big storm is coming tonight.
      korean: 오늘 밤에 큰 폭풍이 온대요.
      notes:
        - phrase: is coming
          meaning: 곧 온다
          explanation: 진행형으로 가까운 미래의 일도 말할 수 있어요.
    - id: s-6607-02
      speaker: Dad
      english: Okay, let's get ready.
      korean: 그래, 대비하자.
      notes:
        - phrase: get ready
          meaning: 준비하다
          explanation: 준비하는 과정은 get ready, 준비를 마친 상태는 be ready예요.
    - id: s-6607-03
      speaker: Eli
      english: What can I do?
      korean: 저는 뭐 할까요?
    - id: s-6607-04
      speaker: Dad
      english: Bring the bikes inside.
      korean: 자전거를 안에 들여놔.
    - id: s-6607-05
      speaker: Dad
      english: Nora, close all the windows.
      korean: 노라는 창문 다 닫고.
    - id: s-6607-06
      speaker: Nora
      english: Do we have enough water?
      korean: 물은 충분해요?
      notes:
        - phrase: enough water
          meaning: 충분한 물
          explanation: enough는 명사 앞에 와요. 끝의 gh는 f 소리예요.
    - id: s-6607-07
      speaker: Dad
      english: Yes, we have ten big bottles.
      korean: 응, 큰 병으로 열 개 있어.
    - id: s-6607-08
      speaker: Eli
      english: This flashlight doesn't work.
      korean: 이 손전등 안 켜져요.
      notes:
        - phrase: doesn't work
          meaning: 작동하지 않다
          explanation: 물건이 주어일 때 work는 '작동하다'라는 뜻이에요.
    - id: s-6607-09
      speaker: Dad
      english: There's a new one in the kitchen.
      korean: 부엌에 새것 있어.
    - id: s-6607-10
      speaker: Nora
      english: Wait, Mrs. Brown lives alone.
      korean: 잠깐만요, 브라운 할머니는 혼자 사시잖아요.
    - id: s-6607-11
      speaker: Eli
      english: And she doesn't have a TV.
      korean: 그 집엔 TV도 없어요.
    - id: s-6607-12
      speaker: Dad
      english: You're right. Maybe she doesn't know.
      korean: 그러네. 모르고 계실 수도 있겠다.
    - id: s-6607-13
      speaker: Nora
      english: Can she stay with us?
      korean: 우리 집에 와 계셔도 돼요?
      notes:
        - phrase: stay with us
          meaning: 우리 집에서 지내다
          explanation: stay with 뒤에 사람이 오면 그 사람 집에 묵는다는 뜻으로 많이 써요.
    - id: s-6607-14
      speaker: Eli
      english: She can have my bed.
      korean: 제 침대 쓰시면 돼요.
    - id: s-6607-15
      speaker: Dad
      english: That's nice of you, Eli.
      korean: 착하구나, 일라이.
      notes:
        - phrase: nice of you
          meaning: 마음씨가 고운
          explanation: 남의 행동을 칭찬할 때는 for가 아니라 of를 써요.
    - id: s-6607-16
      speaker: Dad
      english: Let's go and ask her now.
      korean: 지금 가서 여쭤보자.

- id: d-6608
  level: A1
  topic: Current Events
  title: A very quiet bus
  voices: { Rider: male, Driver: female }
  sentences:
    - id: s-6608-00
      speaker: Rider
      english: This bus is so quiet.
      korean: 이 버스 정말 조용하네요.
    - id: s-6608-01
      speaker: Driver
      english: It's electric. The city has fifty now.
      korean: 전기 버스예요. 이제 우리 시에 50대 있어요.
      notes:
        - phrase: electric
          meaning: 전기로 가는
          explanation: 가운데 lec에 강세가 있어요. 전기차는 electric car예요.
    - id: s-6608-02
      speaker: Rider
      english: Do you like it?
      korean: 마음에 드세요?
    - id: s-6608-03
      speaker: Driver
      english: I love it. No more black smoke!
      korean: 아주 좋아요. 이제 시커먼 매연이 없잖아요!
      notes:
        - phrase: No more
          meaning: 이제 ~은 없다
          explanation: 뒤에 명사만 붙여서 그것이 끝났다고 말할 수 있어요.

- id: d-6609
  level: A1
  topic: Current Events
  title: A cool room for everyone
  voices: { Helen: female, Staff: male }
  sentences:
    - id: s-6609-00
      speaker: Helen
      english: Is this the cooling center?
      korean: 여기가 무더위 쉼터인가요?
      notes:
        - phrase: cooling center
          meaning: 무더위 쉼터
          explanation: 미국에서는 폭염 때 도서관이나 주민 시설을 이 이름으로 개방해요.
    - id: s-6609-01
      speaker: Staff
      english: Yes, come in. Are you okay?
      korean: 네, 들어오세요. 괜찮으세요?
    - id: s-6609-02
      speaker: Helen
      english: My apartment is like an oven.
      korean: 집이 완전히 찜통이에요.
      notes:
        - phrase: like an oven
          meaning: 찜통 같은
          explanation: 더운 방을 우리는 찜통에, 영어는 오븐에 빗대요.
    - id: s-6609-03
      speaker: Staff
      english: Sit here and have some water.
      korean: 여기 앉아서 물 좀 드세요.
    - id: s-6609-04
      speaker: Helen
      english: How much is it?
      korean: 얼마예요?
    - id: s-6609-05
      speaker: Staff
      english: It's free for everyone.
      korean: 누구나 무료예요.
    - id: s-6609-06
      speaker: Helen
      english: How long can I stay?
      korean: 언제까지 있어도 돼요?
    - id: s-6609-07
      speaker: Staff
      english: We're open until nine all week.
      korean: 이번 주 내내 9시까지 열어요.
      notes:
        - phrase: until nine
          meaning: 9시까지
          explanation: 그 시각까지 계속되는 일에는 by가 아니라 until을 써요.
    - id: s-6609-08
      speaker: Helen
      english: Good. Let me call my sister.
      korean: 잘됐네요. 동생한테 전화해야겠어요.

- id: d-6610
  level: A1
  topic: Current Events
  title: A shark in the subway
  voices: { Tyler: male, Sora: female }
  sentences:
    - id: s-6610-00
      speaker: Tyler
      english: Look! There's a shark in the subway!
      korean: 봐 봐! 지하철에 상어가 있어!
    - id: s-6610-01
      speaker: Sora
      english: Let me see.
      korean: 어디 봐.
      notes:
        - phrase: Let me see
          meaning: 어디 보자
          explanation: 빠르게 말하면 t가 빠져서 '레미 씨'처럼 들려요.
    - id: s-6610-02
      speaker: Sora
      english: Tyler, this picture isn't real.
      korean: 타일러, 이 사진 진짜 아니야.
    - id: s-6610-03
      speaker: Tyler
      english: But everyone is sharing it.
      korean: 근데 다들 공유하고 있는데.
    - id: s-6610-04
      speaker: Sora
      english: Look at that man's hand.
      korean: 저 남자 손 좀 봐.
    - id: s-6610-05
      speaker: Tyler
      english: Oh. He has seven fingers.
      korean: 어. 손가락이 일곱 개네.
    - id: s-6610-06
      speaker: Sora
      english: See? It's fake.
      korean: 거봐. 가짜야.
      notes:
        - phrase: fake
          meaning: 가짜인
          explanation: 진짜처럼 꾸며 낸 것에 써요. 가짜 뉴스는 fake news예요.
    - id: s-6610-07
      speaker: Sora
      english: Don't send it to anyone.
      korean: 아무한테도 보내지 마.
    - id: s-6610-08
      speaker: Tyler
      english: Too late. My mom is calling.
      korean: 늦었어. 엄마한테 전화 온다.
      notes:
        - phrase: Too late
          meaning: 이미 늦었어
          explanation: 말할 때는 앞의 It's를 자주 빼요.

- id: d-6611
  level: A1
  topic: Current Events
  title: A school with five students
  voices: { Reporter: male, Teacher: female }
  sentences:
    - id: s-6611-00
      speaker: Reporter
      english: How many students do you have?
      korean: 학생이 몇 명인가요?
    - id: s-6611-01
      speaker: Teacher
      english: We have five.
      korean: 다섯 명이에요.
    - id: s-6611-02
      speaker: Reporter
      english: Five in your class?
      korean: 선생님 반에만 다섯 명이요?
    - id: s-6611-03
      speaker: Teacher
      english: No, five in the whole school.
      korean: 아니요, 전교생이 다섯 명이에요.
      notes:
        - phrase: the whole school
          meaning: 학교 전체
          explanation: whole의 w는 소리가 나지 않아서 hole과 발음이 같아요.
    - id: s-6611-04
      speaker: Teacher
      english: Young families don't live here anymore.
      korean: 이제 여기엔 젊은 가족들이 안 살거든요.
      notes:
        - phrase: anymore
          meaning: 이제는, 더 이상
          explanation: 부정문 끝에 붙여서 예전과 달라졌음을 나타내요.
    - id: s-6611-05
      speaker: Reporter
      english: Is the school closing?
      korean: 학교가 문을 닫나요?
    - id: s-6611-06
      speaker: Teacher
      english: I hope not.
      korean: 안 그랬으면 좋겠어요.
      notes:
        - phrase: I hope not
          meaning: 아니길 바라요
          explanation: I don't hope라고 하지 않고 not을 뒤에 둬요.
    - id: s-6611-07
      speaker: Teacher
      english: Two new students start in March.
      korean: 3월에 신입생 두 명이 들어와요.
    - id: s-6611-08
      speaker: Reporter
      english: Great! How old are they?
      korean: 잘됐네요! 몇 살인가요?
    - id: s-6611-09
      speaker: Teacher
      english: They're both eighty. They want to read.
      korean: 두 분 다 여든이세요. 글을 읽고 싶으시대요.

- id: d-6612
  level: A1
  topic: Current Events
  title: My straw is soft
  voices: { Ben: male, Aisha: female }
  sentences:
    - id: s-6612-00
      speaker: Ben
      english: I don't like these paper straws.
      korean: 난 이 종이 빨대 별로야.
    - id: s-6612-01
      speaker: Aisha
      english: But plastic is bad for sea animals.
      korean: 그래도 플라스틱은 바다 동물한테 안 좋잖아.
      notes:
        - phrase: bad for
          meaning: ~에 해로운
          explanation: 반대로 이롭다고 할 때는 good for를 써요.
    - id: s-6612-02
      speaker: Ben
      english: I know, but my coffee tastes like paper.
      korean: 알아, 근데 커피에서 종이 맛이 나.
      notes:
        - phrase: tastes like
          meaning: ~ 맛이 나다
          explanation: 명사 앞에는 like가 필요하고, sweet 같은 형용사 앞에서는 빼요.
    - id: s-6612-03
      speaker: Aisha
      english: Then just drink from the cup.
      korean: 그럼 그냥 컵에 대고 마셔.

- id: d-6613
  level: A1
  topic: Current Events
  title: Am I on TV?
  voices: { Reporter: female, Carlos: male }
  sentences:
    - id: s-6613-00
      speaker: Reporter
      english: Excuse me, do you have a minute?
      korean: 실례합니다, 잠깐 시간 되세요?
      notes:
        - phrase: have a minute
          meaning: 잠깐 시간이 있다
          explanation: 꼭 1분이 아니라 짧은 시간을 내 달라는 말이에요.
    - id: s-6613-01
      speaker: Carlos
      english: Sure. Wait, am I on TV?
      korean: 네. 잠깐, 저 TV에 나오는 거예요?
      notes:
        - phrase: on TV
          meaning: TV에 나오는
          explanation: 방송을 뜻할 때는 TV 앞에 the를 붙이지 않아요.
    - id: s-6613-02
      speaker: Reporter
      english: Yes. Do you like the new park?
      korean: 네. 새 공원은 마음에 드세요?
    - id: s-6613-03
      speaker: Carlos
      english: I do. I come every day.
      korean: 네. 매일 와요.
    - id: s-6613-04
      speaker: Reporter
      english: What's the best part?
      korean: 뭐가 제일 좋으세요?
    - id: s-6613-05
      speaker: Carlos
      english: The trees. This city needs more trees.
      korean: 나무요. 이 도시엔 나무가 더 필요해요.
    - id: s-6613-06
      speaker: Reporter
      english: Are there any problems?
      korean: 불편한 점은 없나요?
    - id: s-6613-07
      speaker: Carlos
      english: Yes, there's only one bathroom.
      korean: 있죠, 화장실이 하나뿐이에요.
    - id: s-6613-08
      speaker: Reporter
      english: Anything else?
      korean: 더 하실 말씀은요?
      notes:
        - phrase: Anything else
          meaning: 그 밖에 또
          explanation: 대화나 주문을 마무리하기 전에 빠진 게 없는지 묻는 말이에요.
    - id: s-6613-09
      speaker: Carlos
      english: Yes. Happy birthday, Mom!
      korean: 있어요. 엄마, 생신 축하드려요!

- id: d-6614
  level: A1
  topic: Current Events
  title: Trash on the beach
  voices: { Kim: female, Andre: male, Joon: male-2 }
  sentences:
    - id: s-6614-00
      speaker: Kim
      english: Here are your bags and gloves.
      korean: 여기 봉투랑 장갑 받으세요.
    - id: s-6614-01
      speaker: Andre
      english: Wow, there's trash everywhere.
      korean: 와, 사방이 쓰레기네요.
      notes:
        - phrase: trash
          meaning: 쓰레기
          explanation: 셀 수 없는 명사라서 아무리 많아도 s를 붙이지 않아요.
    - id: s-6614-02
      speaker: Joon
      english: Where does it all come from?
      korean: 이게 다 어디서 오는 거예요?
    - id: s-6614-03
      speaker: Kim
      english: The ocean brings it in every day.
      korean: 매일 바다에서 밀려와요.
    - id: s-6614-04
      speaker: Andre
      english: This bottle is from another country.
      korean: 이 병은 다른 나라 거예요.
    - id: s-6614-05
      speaker: Joon
      english: And here's a shoe. Just one.
      korean: 여긴 신발도 있어요. 한 짝만요.
    - id: s-6614-06
      speaker: Kim
      english: Be careful with the glass.
      korean: 유리는 조심하세요.
      notes:
        - phrase: Be careful with
          meaning: ~을 조심해서 다루다
          explanation: 손으로 다루는 물건을 조심하라고 할 때 with를 써요.
    - id: s-6614-07
      speaker: Andre
      english: My bag is already full.
      korean: 제 봉투는 벌써 꽉 찼어요.
    - id: s-6614-08
      speaker: Kim
      english: Take another one. We have a hundred.
      korean: 하나 더 가져가세요. 백 장 있어요.
      notes:
        - phrase: another one
          meaning: 하나 더
          explanation: 앞에 나온 bag을 되풀이하지 않고 one으로 받아요.
    - id: s-6614-09
      speaker: Joon
      english: I think we need them all.
      korean: 그거 다 써야 할 것 같은데요.

- id: d-6615
  level: A1
  topic: Current Events
  title: A farm with no rain
  voices: { Farmer: female, Doug: male }
  sentences:
    - id: s-6615-00
      speaker: Doug
      english: The potatoes are small this year.
      korean: 올해는 감자가 작네요.
      notes:
        - phrase: this year
          meaning: 올해
          explanation: this가 붙은 시간 표현 앞에는 in을 쓰지 않아요.
    - id: s-6615-01
      speaker: Farmer
      english: I know. There's no rain.
      korean: 그러게요. 비가 안 와요.
    - id: s-6615-02
      speaker: Doug
      english: Can you use the river?
      korean: 강물을 쓰면 안 돼요?
    - id: s-6615-03
      speaker: Farmer
      english: The river is dry, too.
      korean: 강도 말랐어요.
    - id: s-6615-04
      speaker: Farmer
      english: You can walk across it now.
      korean: 이젠 걸어서 건널 수 있어요.
      notes:
        - phrase: walk across
          meaning: 걸어서 건너다
          explanation: across는 동사가 아니라서 walk나 swim 같은 동사와 함께 써요.
    - id: s-6615-05
      speaker: Doug
      english: That's terrible. How can I help?
      korean: 큰일이네요. 제가 어떻게 도우면 될까요?
    - id: s-6615-06
      speaker: Farmer
      english: Buy small potatoes. They taste the same.
      korean: 작은 감자를 사 주세요. 맛은 똑같아요.
    - id: s-6615-07
      speaker: Doug
      english: Then give me three bags.
      korean: 그럼 세 봉지 주세요.

- id: d-6616
  level: A1
  topic: Current Events
  title: The drivers are on strike
  voices: { Mei: female, Victor: male }
  sentences:
    - id: s-6616-00
      speaker: Victor
      english: There are no buses today.
      korean: 오늘 버스 안 다녀요.
    - id: s-6616-01
      speaker: Victor
      english: The drivers are on strike.
      korean: 기사님들이 파업 중이에요.
      notes:
        - phrase: on strike
          meaning: 파업 중인
          explanation: 관사 없이 써요. 파업에 들어가는 것은 go on strike예요.
    - id: s-6616-02
      speaker: Mei
      english: Really? What do they want?
      korean: 정말요? 요구하는 게 뭐래요?
    - id: s-6616-03
      speaker: Victor
      english: More money and more rest.
      korean: 월급 올려 주고 더 쉬게 해 달래요.
    - id: s-6616-04
      speaker: Mei
      english: I see. Then I can walk today.
      korean: 그렇군요. 그럼 오늘은 걸어가면 돼요.

- id: d-6617
  level: A1
  topic: Current Events
  title: The hospitals need blood
  voices: { Jill: female, Sam: male }
  sentences:
    - id: s-6617-00
      speaker: Jill
      english: The radio says hospitals need blood.
      korean: 라디오에서 그러는데 병원에 혈액이 부족하대.
      notes:
        - phrase: The radio says
          meaning: 라디오에서 그러는데
          explanation: 영어에서는 라디오, 신문, 표지판도 say의 주어가 돼요.
    - id: s-6617-01
      speaker: Sam
      english: Why now?
      korean: 왜 하필 지금?
    - id: s-6617-02
      speaker: Jill
      english: It's cold, so people stay home.
      korean: 추워서 사람들이 집에만 있으니까.
    - id: s-6617-03
      speaker: Jill
      english: Let's give blood after lunch.
      korean: 점심 먹고 헌혈하자.
      notes:
        - phrase: give blood
          meaning: 헌혈하다
          explanation: donate blood와 같은 뜻의 쉬운 말이에요. my는 넣지 않아요.
    - id: s-6617-04
      speaker: Sam
      english: Does it hurt?
      korean: 아파?
    - id: s-6617-05
      speaker: Jill
      english: Only a little. What's your blood type?
      korean: 아주 조금. 너 혈액형이 뭐야?
    - id: s-6617-06
      speaker: Sam
      english: I'm type O.
      korean: O형이야.
      notes:
        - phrase: type O
          meaning: O형
          explanation: 우리말과 순서가 반대로, type이 먼저 와요.
    - id: s-6617-07
      speaker: Jill
      english: They really need that one.
      korean: 그 혈액형이 특히 필요하대.
    - id: s-6617-08
      speaker: Sam
      english: Okay, let's go at one.
      korean: 좋아, 1시에 가자.

- id: d-6618
  level: A1
  topic: Current Events
  title: Bees on the city hall roof
  voices: { Guide: male, Tess: female }
  sentences:
    - id: s-6618-00
      speaker: Tess
      english: What's in those white boxes?
      korean: 저 하얀 상자에는 뭐가 있어요?
    - id: s-6618-01
      speaker: Guide
      english: Bees. They live on our roof.
      korean: 벌이요. 저희 옥상에 살아요.
    - id: s-6618-02
      speaker: Tess
      english: In the middle of the city?
      korean: 도시 한복판에서요?
      notes:
        - phrase: In the middle of
          meaning: ~ 한복판에
          explanation: middle의 d는 약해져서 '미를'처럼 들려요.
    - id: s-6618-03
      speaker: Guide
      english: Yes. Bees are in trouble these days.
      korean: 네. 요즘 벌들이 위기거든요.
      notes:
        - phrase: in trouble
          meaning: 어려움에 처한
          explanation: 위험에 빠졌을 때도, 혼날 일이 생겼을 때도 써요.
    - id: s-6618-04
      speaker: Guide
      english: They need homes and flowers.
      korean: 살 곳과 꽃이 필요해요.
    - id: s-6618-05
      speaker: Tess
      english: Why are they so important?
      korean: 벌이 왜 그렇게 중요해요?
    - id: s-6618-06
      speaker: Guide
      english: They help our fruit grow.
      korean: 과일이 열리게 도와주니까요.
    - id: s-6618-07
      speaker: Tess
      english: I only have a small window.
      korean: 저희 집엔 작은 창 하나뿐인데요.
    - id: s-6618-08
      speaker: Guide
      english: That's enough. Put some flowers outside it.
      korean: 그거면 돼요. 창밖에 꽃을 좀 놓아 주세요.
      notes:
        - phrase: That's enough
          meaning: 그거면 충분하다
          explanation: 세게 말하면 '그만해'라는 뜻이 되니 부드럽게 말해요.

- id: d-6619
  level: A1
  topic: Current Events
  title: A text scam from the news
  voices: { Grandma: female, Kevin: male }
  sentences:
    - id: s-6619-00
      speaker: Grandma
      english: Kevin, is your phone broken?
      korean: 케빈, 너 휴대폰 고장 났니?
    - id: s-6619-01
      speaker: Kevin
      english: No, it's right here. Why?
      korean: 아니요, 여기 있는데요. 왜요?
      notes:
        - phrase: right here
          meaning: 바로 여기
          explanation: 이때 right은 오른쪽이 아니라 '바로'라는 강조예요.
    - id: s-6619-02
      speaker: Grandma
      english: I have a message from you.
      korean: 너한테서 문자가 와 있어.
    - id: s-6619-03
      speaker: Grandma
      english: It says you need five hundred dollars.
      korean: 500달러가 필요하다던데.
    - id: s-6619-04
      speaker: Kevin
      english: That's not me, Grandma!
      korean: 그거 저 아니에요, 할머니!
    - id: s-6619-05
      speaker: Kevin
      english: It's a scam. It's all over the news.
      korean: 사기예요. 요즘 뉴스에 온통 그 얘기예요.
      notes:
        - phrase: scam
          meaning: 사기
          explanation: 보이스피싱도 일상 영어로는 phone scam이라고 해요.
    - id: s-6619-06
      speaker: Grandma
      english: Don't worry. I know that.
      korean: 걱정 마라. 나도 안다.
    - id: s-6619-07
      speaker: Kevin
      english: You do? How?
      korean: 아세요? 어떻게요?
      notes:
        - phrase: You do?
          meaning: 그래요?
          explanation: 앞에 나온 동사 know를 do로 받아서 되묻는 말이에요.
    - id: s-6619-08
      speaker: Grandma
      english: This person says please. You never do.
      korean: 이 사람은 공손하게 부탁하잖니. 넌 절대 안 그러는데.

- id: d-6620
  level: A1
  topic: Current Events
  title: One hour with no lights
  voices: { Ivy: female, Marcus: male }
  sentences:
    - id: s-6620-00
      speaker: Marcus
      english: Why is the bridge so dark?
      korean: 다리가 왜 저렇게 캄캄해?
    - id: s-6620-01
      speaker: Ivy
      english: The lights are off for one hour.
      korean: 한 시간 동안 불을 끄는 거야.
      notes:
        - phrase: are off
          meaning: 꺼져 있다
          explanation: 꺼진 상태는 be off, 끄는 동작은 turn off예요.
    - id: s-6620-02
      speaker: Ivy
      english: Many cities do it for the Earth.
      korean: 지구를 위해서 여러 도시가 같이 해.
    - id: s-6620-03
      speaker: Marcus
      english: Nice. Let's turn ours off, too.
      korean: 좋네. 우리 집 불도 끄자.

- id: d-6621
  level: A1
  topic: Current Events
  title: A long line at the food bank
  voices: { Gloria: female, Hyun: male }
  sentences:
    - id: s-6621-00
      speaker: Hyun
      english: Hi, I'm here to help today.
      korean: 안녕하세요, 오늘 봉사하러 왔어요.
    - id: s-6621-01
      speaker: Gloria
      english: Great. We're really busy.
      korean: 잘 오셨어요. 정말 바쁘거든요.
    - id: s-6621-02
      speaker: Hyun
      english: Is the line always this long?
      korean: 줄이 항상 이렇게 길어요?
      notes:
        - phrase: this long
          meaning: 이렇게 긴
          explanation: 형용사 앞의 this는 '이만큼'이라는 뜻이에요.
    - id: s-6621-03
      speaker: Gloria
      english: This year it is.
      korean: 올해는 그래요.
    - id: s-6621-04
      speaker: Gloria
      english: Food is expensive, and rent is high.
      korean: 식료품도 비싸고 집세도 비싸니까요.
      notes:
        - phrase: rent is high
          meaning: 집세가 비싸다
          explanation: rent나 price 같은 금액은 high, low로 많이 말해요.
    - id: s-6621-05
      speaker: Hyun
      english: Do these people have jobs?
      korean: 이분들은 직장이 있나요?
    - id: s-6621-06
      speaker: Gloria
      english: Many of them do.
      korean: 있는 분이 많아요.
    - id: s-6621-07
      speaker: Gloria
      english: But the money isn't enough.
      korean: 그래도 돈이 모자라는 거죠.
    - id: s-6621-08
      speaker: Hyun
      english: I see. Where do I start?
      korean: 그렇군요. 뭐부터 할까요?
      notes:
        - phrase: I see
          meaning: 그렇군요
          explanation: 몰랐던 것을 이해했을 때 써요. I know는 이미 안다는 뜻이에요.
    - id: s-6621-09
      speaker: Gloria
      english: Put rice and beans in every box.
      korean: 상자마다 쌀이랑 콩을 넣어 주세요.
      notes:
        - phrase: every box
          meaning: 상자마다
          explanation: every 뒤에는 단수 명사가 와요.
    - id: s-6621-10
      speaker: Hyun
      english: What about the milk?
      korean: 우유는요?
    - id: s-6621-11
      speaker: Gloria
      english: That's for families with children.
      korean: 그건 아이 있는 집에 드려요.
    - id: s-6621-12
      speaker: Hyun
      english: We only have ten left.
      korean: 열 개밖에 안 남았는데요.
      notes:
        - phrase: ten left
          meaning: 열 개 남은
          explanation: 수량 뒤에 left를 붙이면 남은 양을 말해요.
    - id: s-6621-13
      speaker: Gloria
      english: A truck comes at eleven.
      korean: 11시에 트럭이 와요.
    - id: s-6621-14
      speaker: Hyun
      english: Good. What do I say to people?
      korean: 다행이네요. 오시는 분들께는 뭐라고 해요?
    - id: s-6621-15
      speaker: Gloria
      english: Just smile and say hello.
      korean: 그냥 웃으면서 인사하세요.
    - id: s-6621-16
      speaker: Hyun
      english: I can do that.
      korean: 그건 할 수 있죠.
    - id: s-6621-17
      speaker: Gloria
      english: Okay, let's open the doors.
      korean: 자, 문 열게요.

- id: d-6622
  level: A1
  topic: Current Events
  title: More dogs than babies
  voices: { Irene: female, Dale: male }
  sentences:
    - id: s-6622-00
      speaker: Irene
      english: Oh, can I see your baby?
      korean: 어머, 아기 좀 봐도 돼요?
    - id: s-6622-01
      speaker: Dale
      english: Sure, but he's a dog.
      korean: 그럼요, 근데 강아지예요.
    - id: s-6622-02
      speaker: Irene
      english: Again? That's the third one today!
      korean: 또요? 오늘만 세 번째예요!
    - id: s-6622-03
      speaker: Dale
      english: You don't see many babies these days.
      korean: 요즘은 아기 보기가 힘들죠.
      notes:
        - phrase: these days
          meaning: 요즘
          explanation: 예전과 달라진 점을 말할 때 현재 시제와 함께 써요.

- id: d-6623
  level: A1
  topic: Current Events
  title: Spring flowers in February
  voices: { Hana: female, Pete: male }
  sentences:
    - id: s-6623-00
      speaker: Hana
      english: Look, that tree has flowers.
      korean: 봐, 저 나무에 꽃 폈어.
    - id: s-6623-01
      speaker: Pete
      english: Already? It's only February.
      korean: 벌써? 아직 2월인데.
      notes:
        - phrase: only February
          meaning: 아직 2월
          explanation: 시간 앞의 only는 생각보다 이르다는 느낌을 줘요.
    - id: s-6623-02
      speaker: Hana
      english: Winters are so warm now.
      korean: 요즘은 겨울이 너무 따뜻해.
    - id: s-6623-03
      speaker: Pete
      english: It's pretty, but it worries me.
      korean: 예쁘긴 한데 걱정된다.

- id: d-6624
  level: A1
  topic: Current Events
  title: Power from the sun
  voices: { Luis: male, Beth: female }
  sentences:
    - id: s-6624-00
      speaker: Luis
      english: What are those things on your roof?
      korean: 지붕 위에 저건 뭐예요?
    - id: s-6624-01
      speaker: Beth
      english: Solar panels. They make power.
      korean: 태양광 패널이요. 전기를 만들어요.
      notes:
        - phrase: power
          meaning: 전기
          explanation: 일상에서는 electricity 대신 짧게 power라고 많이 해요.
    - id: s-6624-02
      speaker: Luis
      english: I see them everywhere now.
      korean: 요즘 어딜 가나 보이더라고요.
    - id: s-6624-03
      speaker: Luis
      english: Are they expensive?
      korean: 비싸요?
    - id: s-6624-04
      speaker: Beth
      english: Yes, but the city pays half.
      korean: 네, 그런데 시에서 절반을 내 줘요.
      notes:
        - phrase: half
          meaning: 절반
          explanation: l은 소리 내지 않고 '해프'처럼 말해요.
    - id: s-6624-05
      speaker: Luis
      english: Do they work on cloudy days?
      korean: 흐린 날에도 돼요?
      notes:
        - phrase: on cloudy days
          meaning: 흐린 날에
          explanation: 어떤 날을 말할 때는 on을 써요. 비 오는 날은 on rainy days예요.
    - id: s-6624-06
      speaker: Beth
      english: A little, but not at night.
      korean: 조금은요. 밤에는 안 되고요.
    - id: s-6624-07
      speaker: Luis
      english: Maybe I can get some, too.
      korean: 저희도 달아 볼까 봐요.
    - id: s-6624-08
      speaker: Beth
      english: Call the city and ask.
      korean: 시청에 전화해서 물어보세요.

- id: d-6625
  level: A1
  topic: Current Events
  title: Too much bad news
  voices: { Owen: male, Lila: female }
  sentences:
    - id: s-6625-00
      speaker: Lila
      english: You look sad. What's wrong?
      korean: 우울해 보여. 무슨 일이야?
      notes:
        - phrase: What's wrong
          meaning: 무슨 일이야
          explanation: 걱정하는 말이에요. with you를 붙이면 따지는 말로 들릴 수 있어요.
    - id: s-6625-01
      speaker: Owen
      english: It's the news. It's all bad.
      korean: 뉴스 때문에. 다 나쁜 소식이야.
    - id: s-6625-02
      speaker: Owen
      english: Fires, wars, and more fires.
      korean: 화재, 전쟁, 또 화재.
    - id: s-6625-03
      speaker: Lila
      english: How often do you check it?
      korean: 얼마나 자주 보는데?
    - id: s-6625-04
      speaker: Owen
      english: Every ten minutes.
      korean: 10분마다.
      notes:
        - phrase: Every ten minutes
          meaning: 10분마다
          explanation: every 뒤에 시간의 길이를 넣으면 반복되는 간격이 돼요.
    - id: s-6625-05
      speaker: Lila
      english: That's too much. Give me your phone.
      korean: 너무 많이 본다. 휴대폰 이리 줘.
    - id: s-6625-06
      speaker: Owen
      english: Is there any good news?
      korean: 좋은 소식은 없나?
      notes:
        - phrase: good news
          meaning: 좋은 소식
          explanation: news는 셀 수 없어서 a good news라고 하지 않아요.
    - id: s-6625-07
      speaker: Lila
      english: Yes. Dinner is ready.
      korean: 있지. 저녁 다 됐어.

- id: d-6626
  level: A1
  topic: Current Events
  title: A bear in town
  voices: { Host: male, Officer: female }
  sentences:
    - id: s-6626-00
      speaker: Host
      english: Officer, is it true?
      korean: 경관님, 사실입니까?
    - id: s-6626-01
      speaker: Host
      english: Is there a bear in town?
      korean: 시내에 곰이 나타났나요?
      notes:
        - phrase: in town
          meaning: 시내에, 동네에
          explanation: 지금 사는 동네를 말할 때는 관사 없이 써요.
    - id: s-6626-02
      speaker: Officer
      english: Yes, he's behind the bank right now.
      korean: 네, 지금 은행 뒤에 있습니다.
    - id: s-6626-03
      speaker: Host
      english: What's he doing there?
      korean: 거기서 뭘 하고 있나요?
    - id: s-6626-04
      speaker: Officer
      english: He's eating old pizza.
      korean: 버려진 피자를 먹고 있습니다.
    - id: s-6626-05
      speaker: Host
      english: Why do bears come here?
      korean: 곰이 왜 여기까지 내려오죠?
    - id: s-6626-06
      speaker: Officer
      english: There isn't much food in the mountains.
      korean: 산에 먹이가 별로 없어서요.
      notes:
        - phrase: in the mountains
          meaning: 산속에
          explanation: 산이 있는 지역 전체를 말할 때는 복수형으로 써요.
    - id: s-6626-07
      speaker: Host
      english: What can people do?
      korean: 주민들은 어떻게 하면 될까요?
    - id: s-6626-08
      speaker: Officer
      english: Stay inside and keep your pets in.
      korean: 실내에 계시고 반려동물도 내보내지 마세요.
    - id: s-6626-09
      speaker: Officer
      english: And please, no selfies with the bear.
      korean: 그리고 제발 곰하고 셀카 찍지 마세요.
      notes:
        - phrase: selfies
          meaning: 셀카
          explanation: "'셀카'는 한국식 표현이에요. 찍는다고 할 때는 take a selfie라고 해요."

- id: d-6627
  level: A1
  topic: Current Events
  title: Counting everyone
  voices: { Visitor: female, Raj: male }
  sentences:
    - id: s-6627-00
      speaker: Visitor
      english: Hello, I'm with the census.
      korean: 안녕하세요, 인구 조사 나왔습니다.
      notes:
        - phrase: I'm with
          meaning: ~에서 나왔습니다
          explanation: 뒤에 기관이나 회사 이름을 붙여 소속을 밝혀요.
    - id: s-6627-01
      speaker: Raj
      english: Sorry, what's that?
      korean: 죄송한데 그게 뭐예요?
    - id: s-6627-02
      speaker: Visitor
      english: We count everyone in the country.
      korean: 전국에 사는 사람 수를 세는 거예요.
    - id: s-6627-03
      speaker: Raj
      english: What for?
      korean: 뭐 하려고요?
      notes:
        - phrase: What for
          meaning: 무엇 때문에
          explanation: Why와 비슷하지만 목적이나 쓰임을 묻는 말이에요.
    - id: s-6627-04
      speaker: Visitor
      english: It helps cities plan schools and roads.
      korean: 시에서 학교와 도로를 계획할 때 쓰여요.
    - id: s-6627-05
      speaker: Visitor
      english: How many people live here?
      korean: 여기 몇 분이 사세요?
    - id: s-6627-06
      speaker: Raj
      english: Two. No, wait, three!
      korean: 둘이요. 아니, 잠깐, 셋이요!
    - id: s-6627-07
      speaker: Raj
      english: Our son is one month old.
      korean: 아들이 태어난 지 한 달 됐거든요.
      notes:
        - phrase: one month old
          meaning: 생후 한 달
          explanation: 아기 나이는 years 자리에 days, weeks, months를 넣어 말해요.
    - id: s-6627-08
      speaker: Visitor
      english: Congratulations! He counts, too.
      korean: 축하드려요! 아기도 포함이에요.

- id: d-6628
  level: A1
  topic: Current Events
  title: A Sunday with no cars
  voices: { Officer: male, Wendy: female }
  sentences:
    - id: s-6628-00
      speaker: Officer
      english: Sorry, you can't drive here today.
      korean: 죄송하지만 오늘은 여기 차가 못 들어가요.
    - id: s-6628-01
      speaker: Wendy
      english: Why? What's going on?
      korean: 왜요? 무슨 일 있어요?
      notes:
        - phrase: What's going on
          meaning: 무슨 일이에요
          explanation: 눈앞에서 벌어지는 상황이 궁금할 때 물어요.
    - id: s-6628-02
      speaker: Officer
      english: This street is for walking on Sundays now.
      korean: 이제 일요일마다 이 길은 보행자 전용이에요.
    - id: s-6628-03
      speaker: Wendy
      english: That's a nice idea. Where can I park?
      korean: 좋은 생각이네요. 주차는 어디에 해요?
    - id: s-6628-04
      speaker: Officer
      english: Behind the library.
      korean: 도서관 뒤에요.

- id: d-6629
  level: A1
  topic: Current Events
  title: Questions for the mayor
  voices: { Mayor: female, Theo: male, Jamal: male-2 }
  sentences:
    - id: s-6629-00
      speaker: Theo
      english: We're from the school newspaper.
      korean: 저희는 학교 신문부에서 왔어요.
    - id: s-6629-01
      speaker: Mayor
      english: Welcome! Please have a seat.
      korean: 어서 와요! 앉으세요.
      notes:
        - phrase: have a seat
          meaning: 앉으세요
          explanation: 손님에게는 Sit down보다 이렇게 권하는 게 부드러워요.
    - id: s-6629-02
      speaker: Theo
      english: What does a mayor do?
      korean: 시장은 무슨 일을 해요?
    - id: s-6629-03
      speaker: Mayor
      english: I take care of the city.
      korean: 우리 시를 돌보는 일을 해요.
      notes:
        - phrase: take care of
          meaning: ~을 돌보다
          explanation: 사람뿐 아니라 맡은 일이나 장소를 챙길 때도 써요.
    - id: s-6629-04
      speaker: Mayor
      english: And I go to a lot of meetings.
      korean: 회의에도 많이 가고요.
    - id: s-6629-05
      speaker: Jamal
      english: What's our biggest problem?
      korean: 우리 시의 가장 큰 문제는 뭐예요?
    - id: s-6629-06
      speaker: Mayor
      english: We have too many cars.
      korean: 차가 너무 많아요.
      notes:
        - phrase: too many
          meaning: 지나치게 많은
          explanation: 많아서 문제라는 뜻이에요. 셀 수 없는 것에는 too much를 써요.
    - id: s-6629-07
      speaker: Jamal
      english: Yes, they go fast near our school.
      korean: 맞아요, 저희 학교 앞에서도 쌩쌩 달려요.
    - id: s-6629-08
      speaker: Mayor
      english: Isn't there a traffic light?
      korean: 신호등이 없나요?
    - id: s-6629-09
      speaker: Theo
      english: There is, but it's broken.
      korean: 있는데 고장 났어요.
    - id: s-6629-10
      speaker: Mayor
      english: Really? Since when?
      korean: 정말요? 언제부터요?
      notes:
        - phrase: Since when
          meaning: 언제부터
          explanation: 지금까지 이어지는 일의 시작을 물을 때는 from이 아니라 since예요.
    - id: s-6629-11
      speaker: Jamal
      english: Since May. Here's a picture.
      korean: 5월부터요. 여기 사진이요.
    - id: s-6629-12
      speaker: Mayor
      english: Oh, that's not safe.
      korean: 이런, 위험하네요.
    - id: s-6629-13
      speaker: Theo
      english: Can you fix it?
      korean: 고쳐 주실 수 있어요?
    - id: s-6629-14
      speaker: Mayor
      english: Yes, very soon.
      korean: 네, 곧 고칠게요.
    - id: s-6629-15
      speaker: Jamal
      english: We need a date, please.
      korean: 날짜를 말씀해 주세요.
    - id: s-6629-16
      speaker: Mayor
      english: You're good reporters. By next Friday.
      korean: 훌륭한 기자들이네요. 다음 주 금요일까지요.
      notes:
        - phrase: By next Friday
          meaning: 다음 주 금요일까지
          explanation: 일을 끝내는 기한은 by로 말해요.
    - id: s-6629-17
      speaker: Theo
      english: Great. That goes on page one.
      korean: 좋아요. 1면에 실을게요.

- id: d-6630
  level: A1
  topic: Current Events
  title: The last bookstore in town
  voices: { Carmen: female, Owner: male }
  sentences:
    - id: s-6630-00
      speaker: Carmen
      english: Is the news true? Are you closing?
      korean: 그 소식 진짜예요? 문 닫으세요?
    - id: s-6630-01
      speaker: Owner
      english: Yes, at the end of the month.
      korean: 네, 이달 말에요.
      notes:
        - phrase: at the end of
          meaning: ~의 끝에
          explanation: end 앞의 the는 '디'로 읽고, end of는 '엔더브'처럼 이어져요.
    - id: s-6630-02
      speaker: Carmen
      english: But you're our last bookstore!
      korean: 여기가 우리 동네 마지막 서점인데요!
    - id: s-6630-03
      speaker: Owner
      english: People buy books online now.
      korean: 이제 다들 책을 인터넷으로 사잖아요.
      notes:
        - phrase: online
          meaning: 인터넷으로
          explanation: 부사라서 앞에 in이나 by를 붙이지 않아요.
    - id: s-6630-04
      speaker: Owner
      english: They only come here to look.
      korean: 여기는 구경만 하러 와요.
    - id: s-6630-05
      speaker: Carmen
      english: I do that sometimes. I feel bad.
      korean: 저도 가끔 그래요. 죄송하네요.
      notes:
        - phrase: feel bad
          meaning: 미안하다
          explanation: 기분이 나쁘다는 뜻보다 미안하고 마음이 불편하다는 뜻으로 자주 써요.
    - id: s-6630-06
      speaker: Owner
      english: It's okay. Times change.
      korean: 괜찮아요. 세상이 변하는 거죠.
    - id: s-6630-07
      speaker: Carmen
      english: Well, I want these five books today.
      korean: 그럼 오늘은 이 다섯 권 살게요.

- id: d-6631
  level: A1
  topic: Current Events
  title: Who is winning?
  voices: { Greg: male, Nadia: female }
  sentences:
    - id: s-6631-00
      speaker: Greg
      english: Who's winning the election?
      korean: 선거 누가 이기고 있어?
    - id: s-6631-01
      speaker: Nadia
      english: We don't know yet. It's very close.
      korean: 아직 몰라. 완전 박빙이야.
      notes:
        - phrase: close
          meaning: 박빙인
          explanation: 표나 점수 차이가 작다는 뜻이에요. 이때 끝소리는 z가 아니라 s예요.
    - id: s-6631-02
      speaker: Greg
      english: Then tell me in the morning.
      korean: 그럼 아침에 알려 줘.
