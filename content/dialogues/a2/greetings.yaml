- id: d-1100
  level: A2
  topic: Greetings
  title: Monday morning by the coffee machine
  voices: { Trish: female, Daeho: male }
  sentences:
    - id: s-1100-00
      speaker: Trish
      english: Morning! How was your weekend?
      korean: 안녕하세요! 주말 어땠어요?
      notes:
        - phrase: How was your weekend
          meaning: 주말 어땠어요?
          explanation: 월요일 직장의 단골 인사예요. 한두 문장으로 답하고 되물으면 돼요.
    - id: s-1100-01
      speaker: Daeho
      english: Pretty quiet. I slept in and did laundry.
      korean: 조용히 보냈어요. 늦잠 자고 빨래했어요.
      notes:
        - phrase: slept in
          meaning: 늦잠을 잤다
          explanation: 일부러 푹 잔 건 sleep in, 실수로 늦게 일어난 건 oversleep이에요.
    - id: s-1100-02
      speaker: Daeho
      english: Did you do anything fun?
      korean: 뭐 재미있는 거 하셨어요?
    - id: s-1100-03
      speaker: Trish
      english: We took the kids to an apple farm.
      korean: 아이들 데리고 사과 농장에 갔어요.
    - id: s-1100-04
      speaker: Daeho
      english: That sounds nice. Was it crowded?
      korean: 좋았겠네요. 사람 많았어요?
    - id: s-1100-05
      speaker: Trish
      english: Very, but we picked three big bags.
      korean: 엄청요, 그래도 큰 봉지로 세 개나 땄어요.
    - id: s-1100-06
      speaker: Trish
      english: I left some in the kitchen, so help yourself.
      korean: 탕비실에 좀 뒀으니까 마음껏 드세요.
      notes:
        - phrase: help yourself
          meaning: 마음껏 드세요
          explanation: 묻지 말고 알아서 가져다 먹으라고 권하는 말이에요.
    - id: s-1100-07
      speaker: Daeho
      english: Great, I'll have one with lunch.
      korean: 좋네요, 점심때 하나 먹을게요.

- id: d-1101
  level: A2
  topic: Greetings
  title: It was nice meeting you
  voices: { Gavin: male, Leila: female }
  sentences:
    - id: s-1101-00
      speaker: Gavin
      english: This is my stop. It was nice meeting you.
      korean: 저는 여기서 내려요. 만나서 반가웠어요.
      notes:
        - phrase: nice meeting you
          meaning: 만나서 반가웠어요
          explanation: -ing 형태는 처음 만난 사람과 헤어질 때 주로 써요.
    - id: s-1101-01
      speaker: Leila
      english: You, too. Enjoy the rest of your trip!
      korean: 저도요. 남은 여행 즐겁게 하세요!

- id: d-1102
  level: A2
  topic: Greetings
  title: Dinner with her parents
  voices: { Mrs. Moore: female, Taemin: male, Mr. Moore: male-2 }
  sentences:
    - id: s-1102-00
      speaker: Mrs. Moore
      english: You must be Taemin. Please come in.
      korean: 태민 씨 맞죠? 어서 들어와요.
      notes:
        - phrase: You must be
          meaning: ~ 씨 맞으시죠
          explanation: 이야기로만 듣던 사람을 처음 만나 알아볼 때 써요.
    - id: s-1102-01
      speaker: Taemin
      english: Hello, Mrs. Moore. It's nice to finally meet you.
      korean: 안녕하세요, 어머님. 드디어 뵙게 돼서 반갑습니다.
    - id: s-1102-02
      speaker: Mrs. Moore
      english: We've heard so much about you.
      korean: 얘기 정말 많이 들었어요.
      notes:
        - phrase: heard so much about
          meaning: ~ 얘기를 많이 들었다
          explanation: 우리말 '말씀 많이 들었습니다'처럼 첫 만남에서 호감을 보이는 인사예요.
    - id: s-1102-03
      speaker: Mrs. Moore
      english: But where's our daughter?
      korean: 그런데 우리 딸은 어디 있어요?
    - id: s-1102-04
      speaker: Taemin
      english: Jenny's looking for a place to park.
      korean: 제니는 주차할 데를 찾고 있어요.
    - id: s-1102-05
      speaker: Taemin
      english: She told me to go in first.
      korean: 저보고 먼저 들어가라고 했어요.
    - id: s-1102-06
      speaker: Mrs. Moore
      english: She sent you in alone? You poor thing.
      korean: 혼자 들여보냈어요? 딱해라.
      notes:
        - phrase: You poor thing
          meaning: 딱하기도 해라
          explanation: 안쓰러운 사람에게 다정하게 하는 말이에요. 가난과는 상관없어요.
    - id: s-1102-07
      speaker: Taemin
      english: These flowers are for you.
      korean: 이 꽃 받으세요.
    - id: s-1102-08
      speaker: Mrs. Moore
      english: Oh, you shouldn't have! They're lovely.
      korean: 어머, 뭘 이런 걸 다! 참 예쁘네요.
      notes:
        - phrase: you shouldn't have
          meaning: 뭘 이런 걸 다
          explanation: 선물을 받고 고마워서 하는 말이에요. 나무라는 뜻이 아니에요.
    - id: s-1102-09
      speaker: Mrs. Moore
      english: Richard, come and say hello.
      korean: 리처드, 와서 인사해요.
    - id: s-1102-10
      speaker: Mr. Moore
      english: So you're the famous boyfriend.
      korean: 그 유명한 남자 친구로군요.
    - id: s-1102-11
      speaker: Taemin
      english: Yes, sir. Thank you for inviting me.
      korean: 네, 아버님. 초대해 주셔서 감사합니다.
    - id: s-1102-12
      speaker: Mr. Moore
      english: Your hand is cold. Are you nervous?
      korean: 손이 차네요. 긴장했어요?
    - id: s-1102-13
      speaker: Taemin
      english: A little. I practiced all the way here.
      korean: 조금요. 오는 내내 연습했어요.
      notes:
        - phrase: all the way here
          meaning: 여기 오는 내내
          explanation: 출발부터 도착까지 줄곧이라는 뜻이에요. 먼 길을 강조할 때도 써요.
    - id: s-1102-14
      speaker: Mr. Moore
      english: Relax, and make yourself at home.
      korean: 긴장 풀고 편하게 있어요.
      notes:
        - phrase: make yourself at home
          meaning: 내 집처럼 편히 있다
          explanation: 집에 온 손님에게 격식 차리지 말라고 하는 말이에요.
    - id: s-1102-15
      speaker: Mrs. Moore
      english: Can I take your coat?
      korean: 외투 받아 줄까요?
    - id: s-1102-16
      speaker: Taemin
      english: Yes, thank you. Should I take off my shoes?
      korean: 네, 감사합니다. 신발은 벗어야 하나요?
    - id: s-1102-17
      speaker: Mrs. Moore
      english: No, you can keep them on.
      korean: 아니요, 신고 있어도 돼요.
      notes:
        - phrase: keep them on
          meaning: 신은 채로 있다
          explanation: 옷이나 신발을 벗지 않고 그대로 있는 것을 말해요.
    - id: s-1102-18
      speaker: Mr. Moore
      english: So, how did you two meet?
      korean: 그래, 둘은 어떻게 만났어요?
    - id: s-1102-19
      speaker: Taemin
      english: I took her umbrella by mistake at the library.
      korean: 도서관에서 제가 실수로 제니 우산을 가져갔어요.
      notes:
        - phrase: by mistake
          meaning: 실수로
          explanation: 착각해서 엉뚱한 것을 집거나 보냈을 때 문장 끝에 붙여요.
    - id: s-1102-20
      speaker: Taemin
      english: She ran after me for two blocks.
      korean: 제니가 두 블록이나 저를 쫓아왔고요.
    - id: s-1102-21
      speaker: Mrs. Moore
      english: That sounds like Jenny.
      korean: 제니답네요.
      notes:
        - phrase: sounds like Jenny
          meaning: 제니답다
          explanation: 뒤에 사람을 넣으면 듣고 보니 딱 그 사람이 할 만한 일이라는 뜻이에요.
    - id: s-1102-22
      speaker: Mr. Moore
      english: She says you like baseball.
      korean: 야구를 좋아한다고 하던데.
    - id: s-1102-23
      speaker: Taemin
      english: I love it. I played in high school.
      korean: 정말 좋아합니다. 고등학교 때 선수였어요.
    - id: s-1102-24
      speaker: Mr. Moore
      english: Really? So did I!
      korean: 그래요? 나도 그랬는데!
      notes:
        - phrase: So did I
          meaning: 나도 그랬어요
          explanation: 상대가 과거형으로 한 말에 맞장구칠 때 써요. 현재형이면 So do I예요.
    - id: s-1102-25
      speaker: Mr. Moore
      english: I have some old pictures upstairs.
      korean: 위층에 옛날 사진이 좀 있어요.
    - id: s-1102-26
      speaker: Mrs. Moore
      english: After dinner, Richard. He just got here.
      korean: 저녁 먹고 나서요, 리처드. 이제 막 왔잖아요.
    - id: s-1102-27
      speaker: Taemin
      english: I'd really like to see them later.
      korean: 이따 꼭 보고 싶습니다.
    - id: s-1102-28
      speaker: Mrs. Moore
      english: I hope you're hungry. I made too much.
      korean: 배가 고프면 좋겠네요. 너무 많이 만들었거든요.
    - id: s-1102-29
      speaker: Taemin
      english: It smells wonderful. Can I help with anything?
      korean: 냄새가 정말 좋네요. 뭐 도와드릴까요?
    - id: s-1102-30
      speaker: Mrs. Moore
      english: You can carry the salad to the table.
      korean: 샐러드를 식탁으로 옮겨 줘요.
    - id: s-1102-31
      speaker: Mr. Moore
      english: There's the doorbell. That must be Jenny.
      korean: 초인종이 울리네. 제니인가 보군.
    - id: s-1102-32
      speaker: Mrs. Moore
      english: Good, now we can all sit down.
      korean: 잘됐네요, 이제 다 같이 앉아요.

- id: d-1103
  level: A2
  topic: Greetings
  title: I passed my driving test
  voices: { Cindy: female, Ahmed: male }
  sentences:
    - id: s-1103-00
      speaker: Cindy
      english: Guess what? I passed my driving test!
      korean: 있잖아, 나 운전면허 시험 붙었어!
      notes:
        - phrase: Guess what
          meaning: 있잖아
          explanation: 소식을 꺼내기 전에 관심을 끄는 말이에요. 듣는 쪽은 What?이라고만 하면 돼요.
    - id: s-1103-01
      speaker: Ahmed
      english: That's great! I knew you could do it.
      korean: 잘됐다! 해낼 줄 알았어.
    - id: s-1103-02
      speaker: Cindy
      english: It took me three tries.
      korean: 세 번 만에 붙었어.
    - id: s-1103-03
      speaker: Ahmed
      english: That doesn't matter. Let's celebrate tonight.
      korean: 그게 뭐가 중요해. 오늘 밤에 축하하자.

- id: d-1104
  level: A2
  topic: Greetings
  title: Do you remember me, Mr. Ford?
  voices: { Yura: female, Mr. Ford: male }
  sentences:
    - id: s-1104-00
      speaker: Yura
      english: Excuse me, aren't you Mr. Ford?
      korean: 실례지만 포드 선생님 아니세요?
    - id: s-1104-01
      speaker: Mr. Ford
      english: Yes, I am. Have we met?
      korean: 네, 맞아요. 우리 만난 적 있나요?
      notes:
        - phrase: Have we met
          meaning: 만난 적 있나요?
          explanation: 상대가 기억나지 않을 때 Who are you보다 훨씬 공손해요.
    - id: s-1104-02
      speaker: Yura
      english: I was in your science class ten years ago.
      korean: 10년 전에 선생님 과학 수업을 들었어요.
    - id: s-1104-03
      speaker: Mr. Ford
      english: Wait, did you sit by the window?
      korean: 잠깐, 창가에 앉았었나요?
    - id: s-1104-04
      speaker: Yura
      english: Yes, and I asked too many questions.
      korean: 네, 질문도 너무 많이 했고요.
    - id: s-1104-05
      speaker: Mr. Ford
      english: Yura! Of course. What are you doing these days?
      korean: 유라! 그렇지. 요즘은 뭐 하고 지내요?
      notes:
        - phrase: these days
          meaning: 요즘
          explanation: 예전과 견주어 지금의 생활을 말할 때 써요. 앞에 in은 붙이지 않아요.
    - id: s-1104-06
      speaker: Yura
      english: I'm a science teacher, thanks to you.
      korean: 선생님 덕분에 과학 교사가 됐어요.
      notes:
        - phrase: thanks to you
          meaning: 덕분에
          explanation: 고맙다는 인사가 아니라 좋은 결과의 원인을 밝히는 말이에요.
    - id: s-1104-07
      speaker: Mr. Ford
      english: I'm so happy to hear that.
      korean: 그 말을 들으니 정말 기쁘네요.
    - id: s-1104-08
      speaker: Mr. Ford
      english: Sit down and tell me about your students.
      korean: 앉아서 학생들 얘기 좀 들려줘요.

- id: d-1105
  level: A2
  topic: Greetings
  title: I didn't catch your name
  voices: { Boris: male, Celeste: female }
  sentences:
    - id: s-1105-00
      speaker: Boris
      english: Sorry, I didn't catch your name.
      korean: 죄송한데 성함을 제대로 못 들었어요.
      notes:
        - phrase: didn't catch
          meaning: 못 알아들었다
          explanation: 말을 놓쳤다는 뜻이에요. 이름을 다시 물을 때 자연스러워요.
    - id: s-1105-01
      speaker: Celeste
      english: It's Celeste. The music is really loud.
      korean: 셀레스트예요. 음악이 정말 시끄럽죠.
    - id: s-1105-02
      speaker: Boris
      english: It is. Do you want to talk outside?
      korean: 그러네요. 밖에서 얘기할까요?
    - id: s-1105-03
      speaker: Celeste
      english: Good idea. Let me get my jacket.
      korean: 좋아요. 재킷 좀 가져올게요.

- id: d-1106
  level: A2
  topic: Greetings
  title: My last day at the bakery
  voices: { Owner: female, Felipe: male }
  sentences:
    - id: s-1106-00
      speaker: Owner
      english: I can't believe it's your last day.
      korean: 오늘이 마지막 날이라니 믿기지 않네요.
      notes:
        - phrase: I can't believe
          meaning: ~라니 믿기지 않다
          explanation: 의심이 아니라 놀라움이나 아쉬움을 나타내요.
    - id: s-1106-01
      speaker: Felipe
      english: Me neither. Two years went by so fast.
      korean: 저도요. 2년이 정말 빨리 갔어요.
      notes:
        - phrase: went by
          meaning: (시간이) 지나갔다
          explanation: 기간을 주어로 하고 fast나 slowly를 붙여 말해요.
    - id: s-1106-02
      speaker: Owner
      english: You couldn't even crack an egg at first.
      korean: 처음엔 달걀도 제대로 못 깼는데.
    - id: s-1106-03
      speaker: Felipe
      english: I learned a lot from you.
      korean: 사장님께 많이 배웠어요.
    - id: s-1106-04
      speaker: Owner
      english: When does cooking school start?
      korean: 요리 학교는 언제 시작해요?
    - id: s-1106-05
      speaker: Felipe
      english: Next Monday. I'm moving on Saturday.
      korean: 다음 주 월요일이요. 토요일에 이사해요.
    - id: s-1106-06
      speaker: Owner
      english: Well, stop by when you're in town.
      korean: 그래요, 이 동네 오면 들러요.
      notes:
        - phrase: stop by
          meaning: 잠깐 들르다
          explanation: 지나는 길에 짧게 방문하는 거예요. drop by도 같은 뜻이에요.
    - id: s-1106-07
      speaker: Felipe
      english: I will. Here's my key to the back door.
      korean: 그럴게요. 여기 뒷문 열쇠요.
    - id: s-1106-08
      speaker: Owner
      english: And here's some bread for the road.
      korean: 그리고 이건 가는 길에 먹을 빵이에요.

- id: d-1107
  level: A2
  topic: Greetings
  title: Cookies for the new family
  voices: { Marge: female, Sungho: male }
  sentences:
    - id: s-1107-00
      speaker: Marge
      english: Hi, I'm Marge from across the street.
      korean: 안녕하세요, 길 건너에 사는 마지예요.
    - id: s-1107-01
      speaker: Marge
      english: I just wanted to welcome you to the neighborhood.
      korean: 이 동네에 오신 걸 환영하고 싶어서요.
      notes:
        - phrase: I just wanted to
          meaning: 그냥 ~하고 싶어서요
          explanation: 찾아온 이유를 부담 없이 밝혀요. 과거형이 말을 더 부드럽게 해요.
    - id: s-1107-02
      speaker: Sungho
      english: Thank you. Did you make these cookies?
      korean: 감사합니다. 이 쿠키 직접 만드셨어요?
    - id: s-1107-03
      speaker: Marge
      english: Yes, this morning. Are you settling in okay?
      korean: 네, 오늘 아침에요. 적응은 잘하고 계세요?
      notes:
        - phrase: settling in
          meaning: 자리 잡아 가는
          explanation: 새집이나 새 직장에 익숙해지는 과정을 말해요.
    - id: s-1107-04
      speaker: Sungho
      english: Slowly. We still can't find our plates.
      korean: 천천히요. 아직 접시도 못 찾았어요.
    - id: s-1107-05
      speaker: Sungho
      english: In Korea, the new family brings food to the neighbors.
      korean: 한국에서는 이사 온 집이 이웃에 음식을 돌려요.
    - id: s-1107-06
      speaker: Marge
      english: Really? Here it's the other way around.
      korean: 그래요? 여기서는 반대예요.
      notes:
        - phrase: the other way around
          meaning: 그 반대로
          explanation: 순서나 역할이 서로 뒤바뀐 경우에 써요.
    - id: s-1107-07
      speaker: Sungho
      english: Then let's do both. I'll bring rice cakes on Sunday.
      korean: 그럼 둘 다 하죠. 일요일에 떡을 가져갈게요.
    - id: s-1107-08
      speaker: Marge
      english: I'll be home all afternoon.
      korean: 오후 내내 집에 있을게요.

- id: d-1108
  level: A2
  topic: Greetings
  title: I heard about your grandfather
  voices: { Paige: female, Nolan: male }
  sentences:
    - id: s-1108-00
      speaker: Paige
      english: I heard about your grandfather. I'm so sorry.
      korean: 할아버지 소식 들었어. 정말 마음이 아프다.
      notes:
        - phrase: I'm so sorry
          meaning: 정말 안타까워
          explanation: 상을 당한 사람에게 하는 기본적인 위로예요. It's okay보다 Thank you로 답해요.
    - id: s-1108-01
      speaker: Nolan
      english: Thank you. We were very close.
      korean: 고마워. 우리 정말 가까웠거든.
    - id: s-1108-02
      speaker: Paige
      english: If you want to talk, I'm here.
      korean: 얘기하고 싶으면 내가 있잖아.
    - id: s-1108-03
      speaker: Nolan
      english: Maybe later this week.
      korean: 이번 주 후반쯤에 그럴게.

- id: d-1109
  level: A2
  topic: Greetings
  title: Finally meeting in person
  voices: { Ms. Ortiz: female, Kihoon: male }
  sentences:
    - id: s-1109-00
      speaker: Kihoon
      english: Ms. Ortiz? I'm Kihoon from the Seoul office.
      korean: 오티즈 씨세요? 서울 지사의 기훈입니다.
    - id: s-1109-01
      speaker: Ms. Ortiz
      english: Oh, it's great to meet you in person!
      korean: 아, 직접 만나니 정말 반갑네요!
      notes:
        - phrase: in person
          meaning: 직접 만나서
          explanation: 전화나 화상이 아니라 얼굴을 마주한다는 뜻이에요.
    - id: s-1109-02
      speaker: Kihoon
      english: Yes, after two years of video calls.
      korean: 네, 화상 회의만 2년을 했죠.
    - id: s-1109-03
      speaker: Ms. Ortiz
      english: You're much taller than I thought.
      korean: 생각보다 키가 훨씬 크시네요.
      notes:
        - phrase: than I thought
          meaning: 생각보다
          explanation: 만나기 전에 했던 생각이라 과거형으로 말해요.
    - id: s-1109-04
      speaker: Kihoon
      english: I was always sitting down.
      korean: 늘 앉아 있었으니까요.
    - id: s-1109-05
      speaker: Ms. Ortiz
      english: Did you find the office okay?
      korean: 사무실은 잘 찾아오셨어요?
    - id: s-1109-06
      speaker: Kihoon
      english: Yes, your map was very helpful.
      korean: 네, 보내 주신 약도가 큰 도움이 됐어요.
    - id: s-1109-07
      speaker: Ms. Ortiz
      english: Good. Let me introduce you to the team.
      korean: 다행이네요. 팀원들에게 소개해 드릴게요.
      notes:
        - phrase: introduce you to
          meaning: ~에게 소개하다
          explanation: 소개받을 쪽 앞에 to를 붙여요. 자기소개는 introduce myself예요.

- id: d-1110
  level: A2
  topic: Greetings
  title: Caught in the same rain
  voices: { Lyle: male, Arin: female }
  sentences:
    - id: s-1110-00
      speaker: Lyle
      english: Wow, it's really coming down.
      korean: 와, 비가 정말 쏟아지네요.
      notes:
        - phrase: coming down
          meaning: (비가) 쏟아지는
          explanation: really와 함께 쓰면 비나 눈이 세차게 온다는 뜻이에요.
    - id: s-1110-01
      speaker: Arin
      english: I know. It was sunny ten minutes ago.
      korean: 그러게요. 10분 전만 해도 맑았는데.
    - id: s-1110-02
      speaker: Lyle
      english: You're not from around here, are you?
      korean: 이 근처 분 아니시죠?
      notes:
        - phrase: from around here
          meaning: 이 지역 출신인
          explanation: 길을 물어 왔는데 모를 때도 I'm not from around here라고 해요.
    - id: s-1110-03
      speaker: Arin
      english: No, I moved here in May. How did you know?
      korean: 네, 5월에 이사 왔어요. 어떻게 아셨어요?
    - id: s-1110-04
      speaker: Lyle
      english: It does this every afternoon in summer.
      korean: 여름엔 오후마다 이러거든요.
    - id: s-1110-05
      speaker: Arin
      english: How long does it usually last?
      korean: 보통 얼마나 와요?
      notes:
        - phrase: last
          meaning: 계속되다
          explanation: 동사로 쓰면 비, 공연, 배터리 등이 얼마 동안 간다는 뜻이에요.
    - id: s-1110-06
      speaker: Lyle
      english: About twenty minutes. It's best to wait.
      korean: 20분쯤요. 기다리는 게 제일 나아요.
    - id: s-1110-07
      speaker: Arin
      english: Okay. I'll buy an umbrella on my way home.
      korean: 그렇군요. 집에 가는 길에 우산을 사야겠어요.

- id: d-1111
  level: A2
  topic: Greetings
  title: Is that a ring?
  voices: { Marcel: male, Dawn: female }
  sentences:
    - id: s-1111-00
      speaker: Marcel
      english: Wait a minute. Is that a ring?
      korean: 잠깐만. 그거 반지야?
    - id: s-1111-01
      speaker: Dawn
      english: Yes! Paul and I got engaged on Saturday.
      korean: 응! 폴이랑 토요일에 약혼했어.
      notes:
        - phrase: got engaged
          meaning: 약혼했다
          explanation: 미국에서는 식을 따로 하지 않아도 청혼을 받아들이면 이렇게 말해요.
    - id: s-1111-02
      speaker: Marcel
      english: Congratulations! I'm so happy for you.
      korean: 축하해! 정말 잘됐다.
      notes:
        - phrase: happy for you
          meaning: 네 일이라 기쁜
          explanation: 상대에게 생긴 좋은 일을 함께 기뻐할 때 for를 써요.
    - id: s-1111-03
      speaker: Marcel
      english: How did he ask you?
      korean: 어떻게 청혼했어?
    - id: s-1111-04
      speaker: Dawn
      english: He didn't. I asked him.
      korean: 폴이 안 했어. 내가 했지.
    - id: s-1111-05
      speaker: Marcel
      english: Good for you! Did he cry?
      korean: 잘했다! 폴이 울었어?
    - id: s-1111-06
      speaker: Dawn
      english: We both did, right in the restaurant.
      korean: 둘 다 울었어, 식당 한복판에서.
    - id: s-1111-07
      speaker: Marcel
      english: Did you set a date yet?
      korean: 날짜는 잡았어?
      notes:
        - phrase: set a date
          meaning: 날을 잡다
          explanation: 약혼 이야기에서는 따로 말하지 않아도 결혼 날짜를 뜻해요.
    - id: s-1111-08
      speaker: Dawn
      english: Not yet, but probably next fall.
      korean: 아직, 그래도 아마 내년 가을일 거야.

- id: d-1112
  level: A2
  topic: Greetings
  title: I'll let you go
  voices: { Mom: female, Aaron: male }
  sentences:
    - id: s-1112-00
      speaker: Aaron
      english: Mom, someone's at the door.
      korean: 엄마, 누가 왔나 봐요.
    - id: s-1112-01
      speaker: Mom
      english: Okay, I'll let you go.
      korean: 그래, 이만 끊을게.
      notes:
        - phrase: I'll let you go
          meaning: 이만 끊을게
          explanation: 상대의 시간을 배려하는 모양새로 통화를 마무리하는 말이에요.
    - id: s-1112-02
      speaker: Aaron
      english: I'll call again on Sunday. Love you.
      korean: 일요일에 또 전화할게요. 사랑해요.
    - id: s-1112-03
      speaker: Mom
      english: Love you, too. Bye, sweetie.
      korean: 나도 사랑해. 잘 있어, 우리 아들.

- id: d-1113
  level: A2
  topic: Greetings
  title: Introductions at the book club
  voices: { Leader: female, Jungmin: male, Earl: male-2 }
  sentences:
    - id: s-1113-00
      speaker: Leader
      english: We have a new face tonight.
      korean: 오늘은 새로 오신 분이 계세요.
      notes:
        - phrase: a new face
          meaning: 새로 온 사람
          explanation: 모임에 처음 나온 사람을 친근하게 가리켜요. 낯익은 사람은 a familiar face예요.
    - id: s-1113-01
      speaker: Leader
      english: Could you tell us a little about yourself?
      korean: 간단히 자기소개 좀 해 주시겠어요?
    - id: s-1113-02
      speaker: Jungmin
      english: Sure. My name is Jungmin, but I go by Jay.
      korean: 네. 이름은 정민인데 제이라고 불려요.
      notes:
        - phrase: go by
          meaning: ~라는 이름을 쓰다
          explanation: 본명 대신 평소에 쓰는 이름을 알려 줄 때 써요.
    - id: s-1113-03
      speaker: Jungmin
      english: I grew up in Korea and moved here last year.
      korean: 한국에서 자랐고 작년에 여기로 왔어요.
      notes:
        - phrase: grew up in
          meaning: ~에서 자랐다
          explanation: 고향을 말할 때 My hometown is보다 흔히 쓰는 방법이에요.
    - id: s-1113-04
      speaker: Leader
      english: What brought you to Portland?
      korean: 포틀랜드에는 어떻게 오게 되셨어요?
    - id: s-1113-05
      speaker: Jungmin
      english: My wife got a job at the university.
      korean: 아내가 대학에 취직했거든요.
    - id: s-1113-06
      speaker: Jungmin
      english: I work from home, so I don't meet many people.
      korean: 저는 재택근무를 해서 사람을 많이 못 만나요.
      notes:
        - phrase: work from home
          meaning: 재택근무하다
          explanation: 회사 일을 집에서 한다고 할 때는 from을 많이 써요.
    - id: s-1113-07
      speaker: Earl
      english: Well, you came to the right place.
      korean: 그렇다면 제대로 찾아오셨네요.
    - id: s-1113-08
      speaker: Earl
      english: I'm Earl, the oldest member.
      korean: 저는 최고참 회원 얼이에요.
    - id: s-1113-09
      speaker: Leader
      english: What kind of books do you like, Jay?
      korean: 제이 씨는 어떤 책을 좋아하세요?
    - id: s-1113-10
      speaker: Jungmin
      english: Mostly mysteries, but I read slowly in English.
      spoken: Mostly mysteries, but I reed slowly in English.
      korean: 주로 추리 소설인데 영어로는 천천히 읽어요.
      notes:
        - phrase: Mostly
          meaning: 주로
          explanation: 취향을 물었을 때 뒤에 명사만 붙여 짧게 답할 수 있어요.
    - id: s-1113-11
      speaker: Jungmin
      english: I only finished half of this month's book.
      korean: 이번 달 책도 반밖에 못 읽었어요.
    - id: s-1113-12
      speaker: Earl
      english: That's more than I read.
      korean: 저보다는 많이 읽으셨네요.
    - id: s-1113-13
      speaker: Leader
      english: Don't worry, this isn't school.
      korean: 걱정 마세요, 여긴 학교가 아니니까요.
    - id: s-1113-14
      speaker: Jungmin
      english: Is it okay if I just listen today?
      korean: 오늘은 듣기만 해도 괜찮을까요?
      notes:
        - phrase: Is it okay if
          meaning: ~해도 괜찮을까요?
          explanation: 뒤에 내가 하려는 일을 문장으로 붙여 허락을 구해요.
    - id: s-1113-15
      speaker: Leader
      english: Of course. Let's start with chapter one.
      korean: 그럼요. 1장부터 시작하죠.

- id: d-1114
  level: A2
  topic: Greetings
  title: How are you is just hello
  voices: { Cashier: female, Yongsu: male }
  sentences:
    - id: s-1114-00
      speaker: Cashier
      english: Hi, how are you doing today?
      korean: 안녕하세요, 오늘 어떠세요?
    - id: s-1114-01
      speaker: Yongsu
      english: Not so good. My back hurts, and I slept badly.
      korean: 별로예요. 허리도 아프고 잠도 잘 못 잤어요.
    - id: s-1114-02
      speaker: Cashier
      english: Oh! I'm sorry to hear that.
      korean: 어머! 저런, 힘드시겠어요.
    - id: s-1114-03
      speaker: Yongsu
      english: You look surprised. Did I say something wrong?
      korean: 놀라신 것 같네요. 제가 뭘 잘못 말했나요?
      notes:
        - phrase: say something wrong
          meaning: 말실수하다
          explanation: 상대의 반응이 이상할 때 Did I를 붙여 확인해 보세요.
    - id: s-1114-04
      speaker: Cashier
      english: No, but most people just say they're good.
      korean: 아니요, 그런데 보통은 그냥 좋다고만 하거든요.
    - id: s-1114-05
      speaker: Yongsu
      english: Even when they're not?
      korean: 안 좋을 때도요?
      notes:
        - phrase: Even when
          meaning: ~할 때조차
          explanation: 예상 밖의 경우까지 포함하는지 물을 때 써요.
    - id: s-1114-06
      speaker: Cashier
      english: Yes, it's just another way to say hello.
      korean: 네, 그냥 인사하는 또 다른 방법이에요.
    - id: s-1114-07
      speaker: Yongsu
      english: I see. Then I'm good, thanks. And you?
      korean: 그렇군요. 그럼 저는 좋아요, 고마워요. 그쪽은요?
    - id: s-1114-08
      speaker: Cashier
      english: Honestly? My feet are killing me.
      korean: 솔직히요? 발이 아파 죽겠어요.
      notes:
        - phrase: killing me
          meaning: 아파 죽겠다
          explanation: 아픈 부위를 주어로 해서 과장해 말하는 표현이에요.

- id: d-1115
  level: A2
  topic: Greetings
  title: Enjoy your time off
  voices: { Renata: female, Clark: male }
  sentences:
    - id: s-1115-00
      speaker: Renata
      english: I'm leaving now. See you in two weeks!
      korean: 저 이제 가요. 2주 뒤에 봐요!
    - id: s-1115-01
      speaker: Clark
      english: Oh, right. Enjoy your time off.
      korean: 아, 맞다. 휴가 잘 보내요.
      notes:
        - phrase: time off
          meaning: 쉬는 기간
          explanation: 여행을 가든 안 가든 일을 쉬는 기간에 두루 써요.
    - id: s-1115-02
      speaker: Renata
      english: Call me if there's a problem.
      korean: 문제 생기면 전화하세요.
    - id: s-1115-03
      speaker: Clark
      english: We won't. Just go and rest.
      korean: 안 할 거예요. 가서 푹 쉬기나 해요.

- id: d-1116
  level: A2
  topic: Greetings
  title: A visit to the hospital room
  voices: { Bonnie: female, Stan: male }
  sentences:
    - id: s-1116-00
      speaker: Bonnie
      english: Knock, knock. Is this a good time?
      korean: 똑똑. 지금 들어가도 괜찮아?
      notes:
        - phrase: a good time
          meaning: 괜찮은 때
          explanation: 찾아가거나 전화했을 때 방해가 아닌지 묻는 데 써요.
    - id: s-1116-01
      speaker: Stan
      english: Bonnie! You didn't have to come.
      korean: 보니! 안 와도 되는데.
      notes:
        - phrase: didn't have to
          meaning: 안 그래도 됐는데
          explanation: 상대가 이미 해 준 수고에 고마움을 나타내는 말이에요.
    - id: s-1116-02
      speaker: Bonnie
      english: I wanted to. How's the leg?
      korean: 오고 싶어서 왔어. 다리는 어때?
    - id: s-1116-03
      speaker: Stan
      english: It's better, but I'm so bored.
      korean: 나아졌는데 너무 심심해.
    - id: s-1116-04
      speaker: Bonnie
      english: Everyone at the tennis club signed this card.
      korean: 테니스 동호회 사람들이 다 이 카드에 한마디씩 썼어.
    - id: s-1116-05
      speaker: Stan
      english: That's so nice. Please thank them for me.
      korean: 정말 고맙네. 나 대신 고맙다고 전해 줘.
    - id: s-1116-06
      speaker: Bonnie
      english: When can you go home?
      korean: 언제 퇴원할 수 있어?
    - id: s-1116-07
      speaker: Stan
      english: On Friday, if everything goes well.
      korean: 다 잘되면 금요일에.
    - id: s-1116-08
      speaker: Bonnie
      english: Get well soon. I need my partner back.
      korean: 얼른 나아. 내 파트너가 돌아와야지.
      notes:
        - phrase: Get well soon
          meaning: 얼른 나아
          explanation: 아픈 사람에게 하는 인사로, 병문안 카드에도 흔히 적어요.

- id: d-1117
  level: A2
  topic: Greetings
  title: Neighbors on a long flight
  voices: { Gloria: female, Insu: male }
  sentences:
    - id: s-1117-00
      speaker: Gloria
      english: Hi, I think I'm next to you.
      korean: 안녕하세요, 제가 옆자리인 것 같아요.
    - id: s-1117-01
      speaker: Insu
      english: Sure, let me move my bag.
      korean: 네, 가방 치워 드릴게요.
    - id: s-1117-02
      speaker: Gloria
      english: Are you going on a trip or heading home?
      korean: 여행 가시는 거예요, 집에 가시는 거예요?
      notes:
        - phrase: heading home
          meaning: 집으로 가는
          explanation: head는 어디로 향한다는 동사예요. 대화에서 go 대신 자주 써요.
    - id: s-1117-03
      speaker: Insu
      english: Heading home. Is it your first time in Korea?
      korean: 집에 가요. 한국은 처음이세요?
      notes:
        - phrase: your first time
          meaning: 처음
          explanation: 장소는 in으로, 행동은 -ing로 뒤에 붙여요.
    - id: s-1117-04
      speaker: Gloria
      english: Yes, my son teaches English there.
      korean: 네, 아들이 거기서 영어를 가르쳐요.
    - id: s-1117-05
      speaker: Gloria
      english: I haven't seen him in a year.
      korean: 1년 동안 못 봤어요.
    - id: s-1117-06
      speaker: Insu
      english: You must be excited.
      korean: 설레시겠어요.
      notes:
        - phrase: must be excited
          meaning: 설레겠다
          explanation: 상대의 기분을 짐작해 공감할 때 must be를 써요. '~하시겠어요'에 해당해요.
    - id: s-1117-07
      speaker: Gloria
      english: I am! Could you teach me a few Korean words?
      korean: 맞아요! 한국말 몇 마디 가르쳐 주실래요?
    - id: s-1117-08
      speaker: Insu
      english: I'd be happy to. Let's start with hello.
      korean: 기꺼이요. 인사말부터 시작하죠.

- id: d-1118
  level: A2
  topic: Greetings
  title: You got the promotion
  voices: { Hector: male, Jill: female }
  sentences:
    - id: s-1118-00
      speaker: Hector
      english: I just heard the news. Congratulations on your promotion!
      korean: 방금 소식 들었어요. 승진 축하해요!
      notes:
        - phrase: Congratulations on
          meaning: ~을 축하해요
          explanation: 축하하는 일 앞에는 주로 on을 써요.
    - id: s-1118-01
      speaker: Jill
      english: Thanks. News travels fast around here.
      korean: 고마워요. 여긴 소문이 참 빠르네요.
    - id: s-1118-02
      speaker: Hector
      english: You worked so hard. You deserve it.
      korean: 정말 열심히 했잖아요. 그럴 자격 있어요.
      notes:
        - phrase: You deserve it
          meaning: 그럴 자격이 있어요
          explanation: 운이 아니라 노력으로 얻은 결과라고 칭찬하는 말이에요.
    - id: s-1118-03
      speaker: Jill
      english: You helped a lot, so lunch is on me.
      korean: 많이 도와주셨으니까 점심은 제가 살게요.

- id: d-1119
  level: A2
  topic: Greetings
  title: A handshake or a bow?
  voices: { Todd: male, Haerin: female }
  sentences:
    - id: s-1119-00
      speaker: Todd
      english: Welcome! Should I bow or shake hands?
      korean: 어서 오세요! 고개 숙여 인사할까요, 악수할까요?
      notes:
        - phrase: shake hands
          meaning: 악수하다
          explanation: 두 사람의 손이라서 hands로 복수형을 써요.
    - id: s-1119-01
      speaker: Haerin
      english: Either is fine. We often do both.
      korean: 어느 쪽이든 괜찮아요. 저희는 둘 다 할 때가 많아요.
      notes:
        - phrase: Either is fine
          meaning: 어느 쪽이든 괜찮다
          explanation: 두 가지 중에 고르라고 할 때 상관없다는 답이에요.
    - id: s-1119-02
      speaker: Todd
      english: At the same time? Like this?
      korean: 동시에요? 이렇게요?
    - id: s-1119-03
      speaker: Haerin
      english: Yes, but you don't need to go so low.
      korean: 네, 그런데 그렇게 깊이 숙이실 필요는 없어요.
    - id: s-1119-04
      speaker: Todd
      english: I watched a video about it last night.
      korean: 어젯밤에 영상을 찾아봤거든요.
    - id: s-1119-05
      speaker: Haerin
      english: That was very thoughtful of you.
      korean: 정말 세심하시네요.
      notes:
        - phrase: thoughtful
          meaning: 배려가 깊은
          explanation: 상대를 생각해서 미리 마음을 써 준 일을 칭찬할 때 써요.
    - id: s-1119-06
      speaker: Todd
      english: Your boss arrives tomorrow, and I want to be ready.
      korean: 내일 그쪽 대표님이 오시니까 준비해 두고 싶어서요.
    - id: s-1119-07
      speaker: Haerin
      english: Just use both hands, and he'll be pleased.
      korean: 두 손으로만 하시면 좋아하실 거예요.

- id: d-1120
  level: A2
  topic: Greetings
  title: A voice from college
  voices: { Rick: male, Annie: female }
  sentences:
    - id: s-1120-00
      speaker: Rick
      english: Hi, Annie. Do you know who this is?
      korean: 안녕, 애니. 누군지 알겠어?
    - id: s-1120-01
      speaker: Annie
      english: That voice! Is this Rick from college?
      korean: 이 목소리! 대학 때 릭이야?
    - id: s-1120-02
      speaker: Rick
      english: Yes! I got your number from Carla.
      korean: 맞아! 칼라한테 네 번호를 받았어.
    - id: s-1120-03
      speaker: Annie
      english: It's been ages. How have you been?
      korean: 정말 오랜만이다. 어떻게 지냈어?
      notes:
        - phrase: How have you been
          meaning: 어떻게 지냈어?
          explanation: 한동안 못 본 사람에게 그동안의 안부를 물어요.
    - id: s-1120-04
      speaker: Rick
      english: Good. I'm married now, with two boys.
      korean: 잘 지냈어. 이제 결혼해서 아들이 둘이야.
    - id: s-1120-05
      speaker: Annie
      english: You? You couldn't keep a plant alive!
      korean: 네가? 화분 하나도 못 살리던 애가!
    - id: s-1120-06
      speaker: Rick
      english: People change. Are you still in Atlanta?
      korean: 사람은 변하잖아. 아직 애틀랜타에 있어?
    - id: s-1120-07
      speaker: Annie
      english: Yes, same city and same job.
      korean: 응, 같은 도시에 같은 직장이야.
    - id: s-1120-08
      speaker: Annie
      english: So, what made you call?
      korean: 그런데 어쩐 일로 전화했어?
      notes:
        - phrase: what made you
          meaning: 어쩐 일로 ~했어?
          explanation: Why did you보다 부드럽게 계기를 물어요. 뒤에 동사원형이 와요.
    - id: s-1120-09
      speaker: Rick
      english: I heard our old band's favorite song yesterday.
      korean: 어제 우리 밴드가 제일 좋아하던 노래를 들었어.
    - id: s-1120-10
      speaker: Rick
      english: It reminded me of you.
      korean: 그걸 들으니 네 생각이 나더라.
      notes:
        - phrase: reminded me of
          meaning: ~을 생각나게 했다
          explanation: 기억을 불러낸 노래나 물건을 주어로 써요.
    - id: s-1120-11
      speaker: Annie
      english: That's sweet. I still have my drums.
      korean: 감동이네. 나 아직 드럼 갖고 있어.
    - id: s-1120-12
      speaker: Rick
      english: Also, I'll be there for work next month.
      korean: 그리고 다음 달에 일 때문에 거기 가.
    - id: s-1120-13
      speaker: Annie
      english: Then we have to get together.
      korean: 그럼 꼭 만나야지.
      notes:
        - phrase: get together
          meaning: 모이다, 만나다
          explanation: 아는 사람끼리 만나 시간을 보낸다고 할 때 잘 어울려요.
    - id: s-1120-14
      speaker: Rick
      english: How about dinner on the twelfth?
      korean: 12일 저녁 어때?
    - id: s-1120-15
      speaker: Annie
      english: Perfect. Bring pictures of the boys.
      korean: 딱 좋아. 애들 사진 가져와.

- id: d-1121
  level: A2
  topic: Greetings
  title: A toast to the new house
  voices: { Vic: male, Sheila: female, Owen: male-2 }
  sentences:
    - id: s-1121-00
      speaker: Vic
      english: Does everyone have a glass?
      korean: 다들 잔 들었어?
    - id: s-1121-01
      speaker: Sheila
      english: Wait, Owen needs some juice.
      korean: 잠깐, 오언은 주스 좀 받아야 해.
    - id: s-1121-02
      speaker: Owen
      english: Okay, I'm ready now.
      korean: 됐어, 이제 준비됐어.
    - id: s-1121-03
      speaker: Vic
      english: Here's to Sheila and her first home!
      korean: 실라와 실라의 첫 집을 위하여!
      notes:
        - phrase: Here's to
          meaning: ~을 위하여
          explanation: 건배사를 시작하는 말이에요. 듣는 사람들은 Cheers로 답해요.
    - id: s-1121-04
      speaker: Sheila
      english: Cheers! You're my very first guests.
      korean: 건배! 너희가 우리 집 첫 손님이야.

- id: d-1122
  level: A2
  topic: Greetings
  title: Parents at the school gate
  voices: { Jihye: female, Marvin: male }
  sentences:
    - id: s-1122-00
      speaker: Marvin
      english: Hi, are you Leo's mom?
      korean: 안녕하세요, 레오 어머니세요?
    - id: s-1122-01
      speaker: Jihye
      english: Yes, I'm Jihye. Is your child in his class?
      korean: 네, 지혜예요. 아이가 같은 반인가요?
    - id: s-1122-02
      speaker: Marvin
      english: I'm Marvin, Zack's dad.
      korean: 잭 아빠 마빈이에요.
    - id: s-1122-03
      speaker: Jihye
      english: Oh, Leo talks about Zack all the time.
      korean: 아, 레오가 맨날 잭 얘기를 해요.
      notes:
        - phrase: all the time
          meaning: 맨날, 늘
          explanation: always와 뜻이 비슷하지만 주로 문장 끝에 와요.
    - id: s-1122-04
      speaker: Marvin
      english: They really get along well.
      korean: 둘이 정말 잘 지내더라고요.
      notes:
        - phrase: get along
          meaning: 사이좋게 지내다
          explanation: 누구와 잘 지내는지는 뒤에 with를 붙여 말해요.
    - id: s-1122-05
      speaker: Jihye
      english: I'm glad. He was so shy at first.
      korean: 다행이에요. 처음엔 낯을 많이 가렸거든요.
    - id: s-1122-06
      speaker: Marvin
      english: Would he like to come over for a playdate?
      korean: 레오가 저희 집에 놀러 오고 싶어 할까요?
      notes:
        - phrase: playdate
          meaning: 아이들의 놀이 약속
          explanation: 부모끼리 시간과 장소를 정해 아이들을 함께 놀게 하는 거예요.
    - id: s-1122-07
      speaker: Jihye
      english: He'd love that. Is Saturday okay?
      korean: 정말 좋아할 거예요. 토요일 괜찮으세요?
    - id: s-1122-08
      speaker: Marvin
      english: Saturday's good. Let me give you my number.
      korean: 토요일 좋아요. 제 번호 드릴게요.

- id: d-1123
  level: A2
  topic: Greetings
  title: Happy holidays to the mail carrier
  voices: { Carrier: male, Edith: female }
  sentences:
    - id: s-1123-00
      speaker: Carrier
      english: Three more boxes for you today, Mrs. Long.
      korean: 롱 여사님, 오늘도 상자가 세 개 왔어요.
    - id: s-1123-01
      speaker: Edith
      english: You must be so busy this time of year.
      korean: 이맘때는 정말 바쁘시겠어요.
      notes:
        - phrase: this time of year
          meaning: 해마다 이맘때
          explanation: 계절이나 명절 이야기로 가볍게 말을 건넬 때 좋아요.
    - id: s-1123-02
      speaker: Edith
      english: Here's a little something for you.
      korean: 이거 별건 아니지만 받으세요.
      notes:
        - phrase: a little something
          meaning: 작은 선물
          explanation: 선물을 겸손하게 건넬 때 쓰는 말이에요.
    - id: s-1123-03
      speaker: Carrier
      english: How kind! Happy holidays to you and your family.
      korean: 고맙기도 하셔라! 가족분들과 연말 잘 보내세요.

- id: d-1124
  level: A2
  topic: Greetings
  title: My new roommate is here
  voices: { Seth: male, Hyunsik: male-2 }
  sentences:
    - id: s-1124-00
      speaker: Seth
      english: Hey, you must be my roommate. I'm Seth.
      korean: 안녕, 네가 내 룸메이트구나. 난 세스야.
    - id: s-1124-01
      speaker: Hyunsik
      english: Hi, I'm Hyunsik. When did you get here?
      korean: 안녕, 난 현식이야. 언제 왔어?
      notes:
        - phrase: get here
          meaning: 여기 도착하다
          explanation: 대화에서는 arrive보다 get을 많이 써요. here 앞에 to는 없어요.
    - id: s-1124-02
      speaker: Seth
      english: An hour ago. I didn't pick a bed yet.
      korean: 한 시간 전에. 침대는 아직 안 골랐어.
    - id: s-1124-03
      speaker: Hyunsik
      english: You waited for me? That's nice of you.
      korean: 나 기다려 준 거야? 고맙다.
    - id: s-1124-04
      speaker: Seth
      english: Sure. What's your major?
      korean: 당연하지. 전공이 뭐야?
      notes:
        - phrase: major
          meaning: 전공
          explanation: 대학생끼리 처음 만나면 흔히 묻는 말이에요. 부전공은 minor예요.
    - id: s-1124-05
      speaker: Hyunsik
      english: Computer science. Are you a morning person?
      korean: 컴퓨터 공학. 넌 아침형 인간이야?
      notes:
        - phrase: a morning person
          meaning: 아침형 인간
          explanation: 밤늦게까지 깨어 있는 사람은 a night owl이라고 해요.
    - id: s-1124-06
      speaker: Seth
      english: Not at all. I usually stay up late.
      korean: 전혀. 보통 늦게까지 안 자.
    - id: s-1124-07
      speaker: Hyunsik
      english: Then I'll take the bed by the window.
      korean: 그럼 내가 창가 침대 쓸게.
    - id: s-1124-08
      speaker: Seth
      english: Deal. Let's go find something to eat.
      korean: 좋아. 뭐 먹을 거 찾으러 가자.

- id: d-1125
  level: A2
  topic: Greetings
  title: You're back from Peru
  voices: { Nell: female, Jorge: male }
  sentences:
    - id: s-1125-00
      speaker: Nell
      english: Look who's back! When did you get home?
      korean: 이게 누구야! 언제 돌아왔어?
      notes:
        - phrase: Look who's back
          meaning: 이게 누구야
          explanation: 돌아온 사람을 장난스럽게 반기는 말이에요. Look who's here도 비슷해요.
    - id: s-1125-01
      speaker: Jorge
      english: Late last night. I'm still half asleep.
      korean: 어젯밤 늦게. 아직 잠이 덜 깼어.
      notes:
        - phrase: half asleep
          meaning: 잠이 덜 깬
          explanation: 일어나긴 했지만 정신이 멍한 상태를 말해요.
    - id: s-1125-02
      speaker: Nell
      english: You look great. You got so tan.
      korean: 좋아 보인다. 많이 탔네.
    - id: s-1125-03
      speaker: Jorge
      english: I was outside every day for a month.
      korean: 한 달 동안 매일 밖에 있었거든.
    - id: s-1125-04
      speaker: Jorge
      english: Did I miss anything here?
      korean: 나 없는 동안 무슨 일 있었어?
      notes:
        - phrase: miss anything
          meaning: 뭔가 놓치다
          explanation: 자리를 비운 사이의 소식을 물을 때 써요. 회의에 늦었을 때도 좋아요.
    - id: s-1125-05
      speaker: Nell
      english: Not much. They finally fixed the elevator.
      korean: 별일 없었어. 드디어 엘리베이터를 고쳤고.
    - id: s-1125-06
      speaker: Jorge
      english: Really? I carried my bags up the stairs!
      korean: 진짜? 나 가방 들고 계단으로 올라왔는데!
    - id: s-1125-07
      speaker: Nell
      english: Oh, no. Get some rest, and tell me everything later.
      korean: 저런. 좀 쉬고 나중에 다 얘기해 줘.

- id: d-1126
  level: A2
  topic: Greetings
  title: I can't shake hands today
  voices: { Lance: male, Priya: female }
  sentences:
    - id: s-1126-00
      speaker: Lance
      english: Hi, I'm Lance. I'll be working with you.
      korean: 안녕하세요, 랜스예요. 앞으로 같이 일하게 됐어요.
    - id: s-1126-01
      speaker: Priya
      english: I'm Priya. I'd shake your hand, but I have a cold.
      korean: 프리야예요. 악수하고 싶지만 감기에 걸려서요.
    - id: s-1126-02
      speaker: Lance
      english: No problem. I hope you feel better.
      korean: 괜찮아요. 얼른 나으시면 좋겠네요.
      notes:
        - phrase: feel better
          meaning: 몸이 나아지다
          explanation: 가벼운 병에 건네는 인사예요. 헤어지면서 Feel better!만 말해도 돼요.

- id: d-1127
  level: A2
  topic: Greetings
  title: Graduation day with Uncle Ray
  voices: { Uncle Ray: male, Tia: female }
  sentences:
    - id: s-1127-00
      speaker: Uncle Ray
      english: There's our graduate! Come here!
      korean: 우리 졸업생 여기 있구나! 이리 와!
    - id: s-1127-01
      speaker: Tia
      english: Uncle Ray, you made it!
      korean: 레이 삼촌, 와 주셨네요!
      notes:
        - phrase: you made it
          meaning: 와 줬구나
          explanation: 오기 어려웠던 사람이 도착했을 때 반기는 말이에요.
    - id: s-1127-02
      speaker: Uncle Ray
      english: I drove six hours for this.
      korean: 이걸 보려고 여섯 시간을 운전했지.
    - id: s-1127-03
      speaker: Uncle Ray
      english: I'm so proud of you.
      korean: 네가 정말 자랑스럽다.
      notes:
        - phrase: proud of you
          meaning: 네가 자랑스러운
          explanation: 우리말 '장하다', '기특하다'처럼 가족과 친구에게 자주 해요.
    - id: s-1127-04
      speaker: Tia
      english: Was that you shouting my name?
      korean: 제 이름 크게 부른 게 삼촌이었어요?
    - id: s-1127-05
      speaker: Uncle Ray
      english: Yes. Was it too loud?
      korean: 그래. 너무 컸니?
    - id: s-1127-06
      speaker: Tia
      english: No, it made me less nervous.
      korean: 아니요, 덕분에 덜 떨렸어요.
    - id: s-1127-07
      speaker: Uncle Ray
      english: So, what's next for you?
      korean: 그래, 이제 뭘 할 거니?
      notes:
        - phrase: what's next
          meaning: 다음 계획은 뭐야?
          explanation: 졸업이나 퇴사처럼 한 단계를 마친 사람에게 물어요.
    - id: s-1127-08
      speaker: Tia
      english: I start work in August. Let's go find Mom.
      korean: 8월부터 일해요. 엄마 찾으러 가요.

- id: d-1128
  level: A2
  topic: Greetings
  title: Can I ask how old you are?
  voices: { Minwoo: male, Carrie: female }
  sentences:
    - id: s-1128-00
      speaker: Minwoo
      english: Nice to meet you, Carrie. How old are you?
      korean: 만나서 반가워요, 캐리. 몇 살이세요?
    - id: s-1128-01
      speaker: Carrie
      english: Wow, we just met. Why do you ask?
      korean: 와, 방금 만났는데요. 왜 물어보세요?
      notes:
        - phrase: Why do you ask
          meaning: 왜 물어보세요?
          explanation: 답하기 곤란한 질문을 기분 상하지 않게 넘길 때 써요.
    - id: s-1128-02
      speaker: Minwoo
      english: Sorry, was that too personal?
      korean: 죄송해요, 너무 사적인 질문이었나요?
      notes:
        - phrase: personal
          meaning: 사적인
          explanation: 미국에서는 나이, 월급, 결혼 여부를 초면에 잘 묻지 않아요.
    - id: s-1128-03
      speaker: Minwoo
      english: In Korea, we speak differently to older people.
      korean: 한국에서는 나이 많은 사람에게 말을 다르게 하거든요.
    - id: s-1128-04
      speaker: Carrie
      english: Oh, that makes sense. Here we don't usually ask.
      korean: 아, 그렇다면 이해돼요. 여기선 보통 안 물어요.
      notes:
        - phrase: makes sense
          meaning: 이해가 되다
          explanation: 설명을 듣고 납득했을 때 써요. 들은 내용이 주어예요.
    - id: s-1128-05
      speaker: Minwoo
      english: What do you ask instead?
      korean: 대신 뭘 물어요?
    - id: s-1128-06
      speaker: Carrie
      english: We ask about work, or hobbies, or pets.
      korean: 일이나 취미, 반려동물에 대해 물어요.
    - id: s-1128-07
      speaker: Minwoo
      english: Okay. Do you have any pets?
      korean: 그렇군요. 반려동물 키우세요?
    - id: s-1128-08
      speaker: Carrie
      english: I have a turtle, and he's thirty-one.
      korean: 거북이가 있는데, 걔는 서른한 살이에요.

- id: d-1129
  level: A2
  topic: Greetings
  title: Goodbye before the cake
  voices: { Joon: male, Hattie: female }
  sentences:
    - id: s-1129-00
      speaker: Joon
      english: Hattie, I'm going to head out.
      korean: 해티, 나 이만 가 볼게.
      notes:
        - phrase: head out
          meaning: 자리를 뜨다
          explanation: 모임에서 먼저 일어날 때 leave보다 가볍게 들려요.
    - id: s-1129-01
      speaker: Hattie
      english: So soon? We didn't cut the cake yet.
      korean: 벌써? 아직 케이크도 안 잘랐는데.
    - id: s-1129-02
      speaker: Joon
      english: I know, but the last bus leaves at ten.
      korean: 알아, 그런데 막차가 10시에 떠나.
    - id: s-1129-03
      speaker: Hattie
      english: Okay, text me when you get home.
      korean: 알았어, 집에 도착하면 문자 해.

- id: d-1130
  level: A2
  topic: Greetings
  title: The same team cap
  voices: { Fan: male, Sohee: female }
  sentences:
    - id: s-1130-00
      speaker: Fan
      english: Hey, nice cap! Are you a fan?
      korean: 저기요, 모자 멋지네요! 그 팀 팬이세요?
    - id: s-1130-01
      speaker: Sohee
      english: Yes, since I was ten. Are you?
      korean: 네, 열 살 때부터요. 그쪽도요?
      notes:
        - phrase: since I was ten
          meaning: 열 살 때부터
          explanation: 과거에 시작해 지금까지 이어지는 일에는 from보다 since를 써요.
    - id: s-1130-02
      speaker: Fan
      english: All my life. Did you see last night's game?
      korean: 평생 팬이죠. 어젯밤 경기 보셨어요?
    - id: s-1130-03
      speaker: Sohee
      english: Don't remind me. I turned it off early.
      korean: 말도 마세요. 일찍 꺼 버렸어요.
      notes:
        - phrase: Don't remind me
          meaning: 말도 마세요
          explanation: 떠올리기 싫은 일을 상대가 꺼냈을 때 하는 말이에요.
    - id: s-1130-04
      speaker: Fan
      english: You turned it off? They won in the end!
      korean: 껐다고요? 결국 이겼는데요!
      notes:
        - phrase: in the end
          meaning: 결국에는
          explanation: 여러 일을 거친 뒤의 결과를 말해요. at the end는 끝나는 시점이에요.
    - id: s-1130-05
      speaker: Sohee
      english: What? They were losing by six!
      korean: 네? 6점 차로 지고 있었잖아요!
    - id: s-1130-06
      speaker: Fan
      english: It was the best game of the year.
      korean: 올해 최고의 경기였어요.
    - id: s-1130-07
      speaker: Sohee
      english: I'm going to watch it right now.
      korean: 지금 당장 봐야겠어요.

- id: d-1131
  level: A2
  topic: Greetings
  title: The neighbors are moving away
  voices: { Connie: female, Mr. Bae: male }
  sentences:
    - id: s-1131-00
      speaker: Connie
      english: So the truck is all packed?
      korean: 그럼 트럭에 짐은 다 실은 거예요?
    - id: s-1131-01
      speaker: Mr. Bae
      english: Yes, we're leaving in ten minutes.
      korean: 네, 10분 뒤에 출발해요.
    - id: s-1131-02
      speaker: Mr. Bae
      english: I didn't want to go without saying goodbye.
      korean: 인사도 없이 가고 싶지는 않았어요.
      notes:
        - phrase: without saying goodbye
          meaning: 작별 인사 없이
          explanation: without 뒤에 동사를 쓸 때는 -ing 형태로 바꿔요.
    - id: s-1131-03
      speaker: Connie
      english: This street won't be the same without you.
      korean: 배 선생님네가 없으면 이 동네가 예전 같지 않을 거예요.
      notes:
        - phrase: won't be the same
          meaning: 예전 같지 않을 것이다
          explanation: 떠나는 사람에게 빈자리가 클 거라고 전하는 말이에요.
    - id: s-1131-04
      speaker: Mr. Bae
      english: You were our first friend in America.
      korean: 코니 씨가 미국에서 사귄 첫 친구였어요.
    - id: s-1131-05
      speaker: Connie
      english: I remember. You knocked and asked about trash day.
      korean: 기억나요. 문을 두드리고 쓰레기 버리는 날을 물었죠.
    - id: s-1131-06
      speaker: Mr. Bae
      english: And you asked us to stay for dinner.
      korean: 그리고 저녁 먹고 가라고 하셨고요.
    - id: s-1131-07
      speaker: Connie
      english: Was that really eight years ago?
      korean: 그게 정말 8년 전이에요?
    - id: s-1131-08
      speaker: Mr. Bae
      english: Time flies. Our son was just a baby.
      korean: 세월 빠르죠. 우리 아들이 아기였으니까요.
      notes:
        - phrase: Time flies
          meaning: 세월 참 빠르다
          explanation: 지난 일을 돌아볼 때도 보통 현재형 그대로 써요.
    - id: s-1131-09
      speaker: Mr. Bae
      english: We'd like you to have our lemon tree.
      korean: 저희 레몬 나무를 드리고 싶어요.
    - id: s-1131-10
      speaker: Connie
      english: Oh, I couldn't. You love that tree.
      korean: 아유, 못 받아요. 그 나무 아끼시잖아요.
      notes:
        - phrase: I couldn't
          meaning: 그럴 수는 없어요
          explanation: 과분한 선물을 예의상 사양하는 말이에요. 과거의 뜻이 아니에요.
    - id: s-1131-11
      speaker: Mr. Bae
      english: It's too cold for it in Minnesota.
      korean: 미네소타는 나무한테 너무 추워요.
    - id: s-1131-12
      speaker: Connie
      english: Then I'll take good care of it.
      korean: 그럼 제가 잘 돌볼게요.
    - id: s-1131-13
      speaker: Connie
      english: Promise me you'll keep in touch.
      korean: 계속 연락하겠다고 약속해요.
      notes:
        - phrase: keep in touch
          meaning: 연락하고 지내다
          explanation: 오래 못 볼 사람과 헤어질 때 하는 인사예요.
    - id: s-1131-14
      speaker: Mr. Bae
      english: I promise. I'll send you our new address.
      korean: 약속할게요. 새 주소 보내 드릴게요.
    - id: s-1131-15
      speaker: Connie
      english: Now go, before I start crying.
      korean: 이제 가요, 나 울기 전에.

- id: d-1132
  level: A2
  topic: Greetings
  title: I see you at the gym
  voices: { Darnell: male, Kyla: female }
  sentences:
    - id: s-1132-00
      speaker: Darnell
      english: Hey, I didn't see you last week.
      korean: 안녕하세요, 지난주엔 안 보이시던데요.
    - id: s-1132-01
      speaker: Kyla
      english: I was out of town for work.
      korean: 일 때문에 다른 지역에 가 있었어요.
      notes:
        - phrase: out of town
          meaning: 다른 지역에 가 있는
          explanation: 출장이든 여행이든 사는 곳을 떠나 있을 때 써요. 대도시에 살아도 town이에요.
    - id: s-1132-02
      speaker: Darnell
      english: The six o'clock class felt empty.
      korean: 6시 수업이 허전하더라고요.
    - id: s-1132-03
      speaker: Kyla
      english: You know, we say hi every day.
      korean: 그러고 보니 우리 매일 인사하잖아요.
    - id: s-1132-04
      speaker: Kyla
      english: But I don't even know your name.
      korean: 그런데 이름도 모르네요.
      notes:
        - phrase: don't even know
          meaning: ~조차 모르다
          explanation: even을 넣으면 당연히 알 법한 것도 모른다는 느낌이 나요.
    - id: s-1132-05
      speaker: Darnell
      english: You're right! I'm Darnell.
      korean: 정말 그러네요! 다넬이에요.
    - id: s-1132-06
      speaker: Kyla
      english: I'm Kyla. It only took us a year.
      korean: 카일라예요. 겨우 1년밖에 안 걸렸네요.
    - id: s-1132-07
      speaker: Darnell
      english: Well, Kyla, same time tomorrow?
      korean: 그럼 카일라, 내일도 같은 시간이죠?
      notes:
        - phrase: same time tomorrow
          meaning: 내일 같은 시간에
          explanation: 늘 보는 사람과 헤어지며 동사 없이 짧게 쓰는 말이에요.
    - id: s-1132-08
      speaker: Kyla
      english: I'll be here.
      korean: 나올게요.

- id: d-1133
  level: A2
  topic: Greetings
  title: Fifty years together
  voices: { Dean: male, Mrs. Hall: female }
  sentences:
    - id: s-1133-00
      speaker: Dean
      english: Happy anniversary, Mrs. Hall! How many years is it?
      korean: 홀 여사님, 결혼기념일 축하드려요! 몇 주년이세요?
      notes:
        - phrase: Happy anniversary
          meaning: 기념일 축하해요
          explanation: wedding을 붙이지 않아도 부부에게는 결혼기념일로 통해요.
    - id: s-1133-01
      speaker: Mrs. Hall
      english: Fifty years today.
      korean: 오늘로 50년이에요.
    - id: s-1133-02
      speaker: Dean
      english: That's amazing. What's your secret?
      korean: 대단하세요. 비결이 뭐예요?
      notes:
        - phrase: What's your secret
          meaning: 비결이 뭐예요?
          explanation: 여기서 secret은 비밀이 아니라 비결이에요. 칭찬을 겸한 질문이에요.
    - id: s-1133-03
      speaker: Mrs. Hall
      english: We take a walk together every evening.
      korean: 저녁마다 같이 산책을 해요.
    - id: s-1133-04
      speaker: Dean
      english: Even when you're angry at each other?
      korean: 서로 화가 났을 때도요?
    - id: s-1133-05
      speaker: Mrs. Hall
      english: On those days, we walk a little longer.
      korean: 그런 날엔 조금 더 오래 걷죠.
    - id: s-1133-06
      speaker: Dean
      english: Are you doing anything special tonight?
      korean: 오늘 밤엔 특별한 계획 있으세요?
    - id: s-1133-07
      speaker: Mrs. Hall
      english: The children are taking us out to dinner.
      korean: 애들이 저녁을 사 준대요.
      notes:
        - phrase: taking us out
          meaning: 데리고 나가 대접하는
          explanation: 보통 데려가는 쪽이 돈을 낸다는 뜻이 담겨 있어요.
    - id: s-1133-08
      speaker: Dean
      english: Have a wonderful time, both of you.
      korean: 두 분 다 즐거운 시간 보내세요.

- id: d-1134
  level: A2
  topic: Greetings
  title: A late birthday wish
  voices: { Omar: male, Becca: female }
  sentences:
    - id: s-1134-00
      speaker: Omar
      english: Happy belated birthday! I'm sorry I missed it.
      korean: 늦었지만 생일 축하해! 못 챙겨서 미안해.
      notes:
        - phrase: belated
          meaning: 뒤늦은
          explanation: 날짜가 지난 뒤에 하는 축하나 감사 인사에 붙여요.
    - id: s-1134-01
      speaker: Becca
      english: That's okay. It was only on Tuesday.
      korean: 괜찮아. 화요일이었으니까 얼마 안 지났어.
    - id: s-1134-02
      speaker: Omar
      english: Can I buy you lunch this week?
      korean: 이번 주에 내가 점심 사도 될까?
    - id: s-1134-03
      speaker: Becca
      english: Sure, Friday is good for me.
      korean: 좋지, 난 금요일이 괜찮아.
