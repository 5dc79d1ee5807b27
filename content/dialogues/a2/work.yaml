- id: d-2300
  level: A2
  topic: Work
  title: Trading a Saturday shift
  voices: { Bianca: female, Curtis: male }
  sentences:
    - id: s-2300-00
      speaker: Bianca
      english: Curtis, could you do me a big favor?
      korean: 커티스 씨, 어려운 부탁 하나 해도 될까요?
      notes:
        - phrase: do me a big favor
          meaning: 큰 부탁을 들어주다
          explanation: 부탁 내용을 말하기 전에 운을 떼는 표현이에요. 동사는 give가 아니라 do를 써요.
    - id: s-2300-01
      speaker: Bianca
      english: Can you take my shift on Saturday?
      korean: 토요일 제 근무 좀 대신해 줄 수 있어요?
      notes:
        - phrase: take my shift
          meaning: 내 근무를 대신하다
          explanation: shift는 교대 근무에서 내가 맡은 시간이에요. take 대신 cover도 써요.
    - id: s-2300-02
      speaker: Curtis
      english: Again? I took it last week.
      korean: 또요? 지난주에도 해 줬잖아요.
    - id: s-2300-03
      speaker: Bianca
      english: I know, but my sister's moving that day.
      korean: 알아요. 그런데 그날 언니가 이사하거든요.
    - id: s-2300-04
      speaker: Curtis
      english: What time does it start?
      korean: 몇 시에 시작하는데요?
    - id: s-2300-05
      speaker: Bianca
      english: At six in the morning.
      korean: 아침 여섯 시요.
    - id: s-2300-06
      speaker: Curtis
      english: Then you have to work my Friday night.
      korean: 그럼 제 금요일 밤 근무를 해 줘야 해요.
    - id: s-2300-07
      speaker: Bianca
      english: It's a deal. I'll tell the manager.
      korean: 그렇게 해요. 매니저님께는 제가 말할게요.
      notes:
        - phrase: It's a deal
          meaning: 그렇게 합시다
          explanation: 서로 조건을 주고받은 끝에 합의할 때 써요. Deal 한마디만 해도 돼요.

- id: d-2301
  level: A2
  topic: Work
  title: An email with no file
  voices: { Owen: male, Hyemi: female }
  sentences:
    - id: s-2301-00
      speaker: Owen
      english: I got your email, but there was no file.
      korean: 메일은 받았는데 파일이 없었어요.
    - id: s-2301-01
      speaker: Hyemi
      english: Oh, I forgot to attach it!
      korean: 아, 첨부하는 걸 깜빡했네요!
      notes:
        - phrase: forgot to
          meaning: ~하는 것을 잊었다
          explanation: 해야 할 일을 깜빡하고 안 했을 때는 forget 뒤에 to와 동사원형을 써요.
    - id: s-2301-02
      speaker: Hyemi
      english: I'll send it again right away.
      korean: 바로 다시 보낼게요.

- id: d-2302
  level: A2
  topic: Work
  title: Calling in sick
  voices: { Trevor: male, Ms. Shah: female }
  sentences:
    - id: s-2302-00
      speaker: Trevor
      english: I'm sorry, but I can't come in today.
      korean: 죄송하지만 오늘 출근을 못 하겠습니다.
      notes:
        - phrase: come in
          meaning: 출근하다
          explanation: 회사에 있는 사람에게 말할 때는 go가 아니라 come을 써요.
    - id: s-2302-01
      speaker: Ms. Shah
      english: You sound terrible. What's the matter?
      korean: 목소리가 많이 안 좋네요. 어디 아파요?
    - id: s-2302-02
      speaker: Trevor
      english: I had a fever all night.
      korean: 밤새 열이 났어요.
    - id: s-2302-03
      speaker: Trevor
      english: Maybe I can work a little from bed.
      korean: 누워서 일을 조금은 할 수 있을 것 같아요.
    - id: s-2302-04
      speaker: Ms. Shah
      english: No, take a sick day and rest.
      korean: 아니에요, 병가 내고 쉬어요.
      notes:
        - phrase: take a sick day
          meaning: 하루 병가를 내다
          explanation: 아파서 쉬는 날은 sick day, 일반 휴가는 vacation day로 구분해요.
    - id: s-2302-05
      speaker: Trevor
      english: But I have a meeting at two.
      korean: 그런데 두 시에 회의가 있어요.
    - id: s-2302-06
      speaker: Ms. Shah
      english: I'll go and take notes for you.
      korean: 제가 대신 들어가서 메모해 둘게요.
    - id: s-2302-07
      speaker: Trevor
      english: Thank you. I'll check my email later.
      korean: 감사합니다. 메일은 이따 확인할게요.
    - id: s-2302-08
      speaker: Ms. Shah
      english: Please don't. Just feel better.
      korean: 그러지 말아요. 몸조리나 잘해요.
      notes:
        - phrase: feel better
          meaning: 얼른 나으세요
          explanation: 아픈 사람과 통화나 대화를 끝낼 때 인사처럼 써요.

- id: d-2303
  level: A2
  topic: Work
  title: Jeans on Friday
  voices: { Noel: male, Carmen: female }
  sentences:
    - id: s-2303-00
      speaker: Noel
      english: Why is everyone wearing jeans today?
      korean: 오늘 왜 다들 청바지를 입었어요?
    - id: s-2303-01
      speaker: Carmen
      english: We don't have to dress up on Fridays.
      korean: 금요일엔 차려입지 않아도 돼요.
      notes:
        - phrase: dress up
          meaning: 차려입다
          explanation: 드레스와 상관없이 남녀 모두에게 써요. 편하게 입는 것은 dress down이에요.
    - id: s-2303-02
      speaker: Noel
      english: Nobody told me! I even bought a new tie.
      korean: 아무도 말 안 해 줬어요! 넥타이까지 새로 샀는데.
    - id: s-2303-03
      speaker: Carmen
      english: Well, you look like the boss.
      korean: 뭐, 사장님 같아 보이긴 해요.

- id: d-2304
  level: A2
  topic: Work
  title: An interview for the front desk
  voices: { Manager: female, Taemin: male }
  sentences:
    - id: s-2304-00
      speaker: Manager
      english: Thanks for coming in. Was it easy to find us?
      korean: 와 주셔서 감사합니다. 찾아오기 쉬우셨나요?
    - id: s-2304-01
      speaker: Taemin
      english: Yes, I live just ten minutes away.
      korean: 네, 10분 거리에 삽니다.
      notes:
        - phrase: ten minutes away
          meaning: 10분 거리에
          explanation: 걸리는 시간 뒤에 away를 붙이면 거리를 나타낼 수 있어요.
    - id: s-2304-02
      speaker: Manager
      english: Tell me about your last job.
      korean: 전에 하시던 일을 말씀해 주세요.
    - id: s-2304-03
      speaker: Taemin
      english: I worked as a waiter for three years.
      korean: 3년 동안 식당에서 서빙을 했습니다.
      notes:
        - phrase: worked as
          meaning: ~로 일했다
          explanation: as 뒤에는 직업, at 뒤에는 일한 곳이 와요.
    - id: s-2304-04
      speaker: Manager
      english: Why did you leave?
      korean: 왜 그만두셨나요?
    - id: s-2304-05
      speaker: Taemin
      english: The owner sold the restaurant last month.
      korean: 지난달에 사장님이 식당을 파셨습니다.
    - id: s-2304-06
      speaker: Taemin
      english: And I always wanted to work in a hotel.
      korean: 그리고 늘 호텔에서 일하고 싶었습니다.
    - id: s-2304-07
      speaker: Manager
      english: Our guests sometimes get angry.
      korean: 저희 손님들은 가끔 화를 내시기도 해요.
    - id: s-2304-08
      speaker: Manager
      english: How do you deal with that?
      korean: 그럴 때 어떻게 대처하시나요?
      notes:
        - phrase: deal with
          meaning: ~에 대처하다
          explanation: 까다로운 사람이나 문제를 상대할 때 써요. with를 빼면 안 돼요.
    - id: s-2304-09
      speaker: Taemin
      english: First, I listen until they finish.
      korean: 우선 말씀을 끝까지 듣습니다.
    - id: s-2304-10
      speaker: Taemin
      english: Then I ask how I can help.
      korean: 그다음에 어떻게 도와드리면 될지 여쭙니다.
    - id: s-2304-11
      speaker: Manager
      english: Good. Do you speak any other languages?
      korean: 좋네요. 다른 언어도 하시나요?
    - id: s-2304-12
      speaker: Taemin
      english: Korean is my first language, and I know some Japanese.
      korean: 한국어가 모국어이고 일본어도 조금 합니다.
      notes:
        - phrase: first language
          meaning: 모국어
          explanation: 일상 대화에서는 mother tongue보다 이 표현을 더 흔히 써요.
    - id: s-2304-13
      speaker: Manager
      english: That will be very useful here.
      korean: 여기서 아주 유용하겠네요.
    - id: s-2304-14
      speaker: Manager
      english: Are you available on weekends?
      korean: 주말에도 근무 가능하세요?
      notes:
        - phrase: available
          meaning: 시간이 되는
          explanation: 사람이 '가능하다'고 할 때는 possible이 아니라 available을 써요.
    - id: s-2304-15
      speaker: Taemin
      english: Yes, any day except Tuesday.
      korean: 네, 화요일만 빼고 다 됩니다.
    - id: s-2304-16
      speaker: Manager
      english: Great. We're meeting two more people this week.
      korean: 좋습니다. 이번 주에 두 분을 더 만나 볼 예정이에요.
    - id: s-2304-17
      speaker: Taemin
      english: When will I hear from you?
      korean: 언제쯤 연락을 받을 수 있을까요?
      notes:
        - phrase: hear from
          meaning: ~에게서 연락을 받다
          explanation: 전화뿐 아니라 메일이나 문자로 받는 연락에도 써요.
    - id: s-2304-18
      speaker: Manager
      english: By Friday, so keep your phone on.
      korean: 금요일까지는 드릴 테니 전화기 켜 두세요.

- id: d-2305
  level: A2
  topic: Work
  title: Moving the meeting to Thursday
  voices: { Irene: female, Paul: male }
  sentences:
    - id: s-2305-00
      speaker: Irene
      english: Paul, can we move tomorrow's meeting?
      korean: 폴 씨, 내일 회의를 옮길 수 있을까요?
    - id: s-2305-01
      speaker: Irene
      english: Something came up at the factory.
      korean: 공장에 일이 좀 생겨서요.
      notes:
        - phrase: Something came up
          meaning: 일이 생겼다
          explanation: 사정을 자세히 말하지 않고 약속을 바꿀 때 편한 표현이에요.
    - id: s-2305-02
      speaker: Paul
      english: Sure. How about Wednesday morning?
      korean: 그럼요. 수요일 오전은 어때요?
    - id: s-2305-03
      speaker: Irene
      english: I won't be back until Wednesday night.
      korean: 수요일 밤이나 돼야 돌아와요.
    - id: s-2305-04
      speaker: Paul
      english: Then does Thursday at three work for you?
      korean: 그럼 목요일 세 시는 괜찮으세요?
      notes:
        - phrase: work for you
          meaning: (시간이) 괜찮다
          explanation: 날짜나 시간을 주어로 해서 상대 일정에 맞는지 물어요.
    - id: s-2305-05
      speaker: Irene
      english: Could we make it four?
      korean: 네 시로 해도 될까요?
      notes:
        - phrase: make it four
          meaning: 네 시로 하다
          explanation: 시간이나 수량을 바꿔 정할 때 make it 뒤에 숫자를 붙여요.
    - id: s-2305-06
      speaker: Paul
      english: Okay, but I have to leave at five.
      korean: 네, 그런데 다섯 시에는 나가야 해요.
    - id: s-2305-07
      speaker: Irene
      english: One hour is enough. I'll tell the others.
      korean: 한 시간이면 충분해요. 다른 분들께는 제가 알릴게요.

- id: d-2306
  level: A2
  topic: Work
  title: Just call me Karen
  voices: { Dongho: male, Karen: female }
  sentences:
    - id: s-2306-00
      speaker: Dongho
      english: Good morning, Manager Wilson.
      korean: 안녕하세요, 윌슨 매니저님.
    - id: s-2306-01
      speaker: Karen
      english: Oh, please just call me Karen.
      korean: 아, 그냥 캐런이라고 부르세요.
      notes:
        - phrase: call me
          meaning: 나를 ~라고 부르다
          explanation: 뒤에 불리고 싶은 이름을 말해요. 영어에서는 Manager 같은 직급을 이름 앞에 붙여 부르지 않아요.
    - id: s-2306-02
      speaker: Dongho
      english: Isn't that rude? You're my boss.
      korean: 실례 아닌가요? 제 상사이신데요.
    - id: s-2306-03
      speaker: Karen
      english: Not at all. Even our president goes by Bob.
      korean: 전혀요. 우리 사장님도 그냥 밥이라고 불러요.
      notes:
        - phrase: goes by
          meaning: ~라는 이름으로 불리다
          explanation: 평소에 쓰는 이름이나 애칭을 알려 줄 때 써요.
    - id: s-2306-04
      speaker: Dongho
      english: Okay, Karen. That feels very strange.
      korean: 알겠습니다, 캐런. 정말 어색하네요.

- id: d-2307
  level: A2
  topic: Work
  title: Two teams, one meeting room
  voices: { Felix: male, Joanne: female, Arjun: male-2 }
  sentences:
    - id: s-2307-00
      speaker: Felix
      english: Excuse me, I think we have this room now.
      korean: 실례지만 지금은 저희가 이 방을 쓸 시간인 것 같은데요.
    - id: s-2307-01
      speaker: Joanne
      english: Really? I booked it last week.
      korean: 그래요? 제가 지난주에 예약했는데요.
      notes:
        - phrase: booked
          meaning: 예약했다
          explanation: book은 동사로 방, 표, 자리를 잡는다는 뜻이에요. booked it은 '북팃'처럼 이어져요.
    - id: s-2307-02
      speaker: Felix
      english: So did I. Here's the email.
      korean: 저도요. 여기 메일도 있어요.
      notes:
        - phrase: So did I
          meaning: 나도 그랬어요
          explanation: 상대가 과거형으로 한 말에 맞장구칠 때 써요. did가 I 앞에 와요.
    - id: s-2307-03
      speaker: Arjun
      english: Joanne, our meeting is on tomorrow's calendar.
      korean: 조앤 씨, 우리 회의는 내일 날짜로 잡혀 있어요.
    - id: s-2307-04
      speaker: Joanne
      english: Oh, no. I chose the wrong day.
      korean: 이런. 제가 날짜를 잘못 골랐네요.
    - id: s-2307-05
      speaker: Felix
      english: How much more time do you need?
      korean: 시간이 얼마나 더 필요하세요?
    - id: s-2307-06
      speaker: Arjun
      english: About ten minutes. We're almost finished.
      korean: 10분 정도요. 거의 다 끝났어요.
    - id: s-2307-07
      speaker: Felix
      english: Then stay. My team will get some coffee.
      korean: 그럼 계속하세요. 저희 팀은 커피 마시고 올게요.
    - id: s-2307-08
      speaker: Joanne
      english: Take my card. The coffee's on me.
      korean: 제 카드 가져가세요. 커피는 제가 살게요.
      notes:
        - phrase: on me
          meaning: 내가 내는
          explanation: 계산을 맡겠다는 뜻이에요. 회사가 내면 on the company라고 해요.

- id: d-2308
  level: A2
  topic: Work
  title: The last box of paper
  voices: { Wanda: female, Cole: male }
  sentences:
    - id: s-2308-00
      speaker: Wanda
      english: We're running out of printer paper.
      korean: 프린터 용지가 다 떨어져 가요.
      notes:
        - phrase: running out of
          meaning: ~이 떨어져 가는
          explanation: 아직 조금 남았을 때 써요. 완전히 없으면 We're out of라고 해요.
    - id: s-2308-01
      speaker: Cole
      english: Don't worry, I ordered ten boxes yesterday.
      korean: 걱정 마세요, 어제 열 상자 주문했어요.

- id: d-2309
  level: A2
  topic: Work
  title: A lost taxi receipt
  voices: { Ruben: male, Alice: female }
  sentences:
    - id: s-2309-00
      speaker: Ruben
      english: I'm back from my business trip to Dallas.
      korean: 댈러스 출장 다녀왔습니다.
      notes:
        - phrase: business trip
          meaning: 출장
          explanation: "'출장 중'은 on a business trip이라고 해요."
    - id: s-2309-01
      speaker: Ruben
      english: How do I get my money back?
      korean: 쓴 돈은 어떻게 돌려받나요?
    - id: s-2309-02
      speaker: Alice
      english: Fill out this form and give me your receipts.
      korean: 이 양식을 작성하고 영수증을 주세요.
      notes:
        - phrase: Fill out
          meaning: (양식을) 작성하다
          explanation: 빈칸이 있는 서류는 write가 아니라 fill out 한다고 말해요.
    - id: s-2309-03
      speaker: Ruben
      english: Here's the hotel, and these are for meals.
      korean: 이건 호텔이고 이것들은 식비예요.
    - id: s-2309-04
      speaker: Alice
      english: Didn't you take a taxi, too?
      korean: 택시도 타지 않으셨어요?
    - id: s-2309-05
      speaker: Ruben
      english: Yes, but I washed that receipt with my pants.
      korean: 탔는데 그 영수증은 바지랑 같이 빨아 버렸어요.
    - id: s-2309-06
      speaker: Alice
      english: I'm afraid I can't pay you without it.
      korean: 죄송하지만 그게 없으면 지급을 못 해 드려요.
      notes:
        - phrase: I'm afraid
          meaning: 유감이지만
          explanation: 무섭다는 뜻이 아니라 안 좋은 소식을 부드럽게 꺼내는 말이에요.
    - id: s-2309-07
      speaker: Ruben
      english: But it was sixty dollars!
      korean: 60달러나 나왔는데요!
    - id: s-2309-08
      speaker: Alice
      english: Call the taxi company and ask for a copy.
      korean: 택시 회사에 전화해서 사본을 달라고 하세요.

- id: d-2310
  level: A2
  topic: Work
  title: A message for Mr. Ortiz
  voices: { Caller: female, Assistant: male }
  sentences:
    - id: s-2310-00
      speaker: Caller
      english: Hello, may I speak with Mr. Ortiz?
      korean: 여보세요, 오티즈 씨와 통화할 수 있을까요?
    - id: s-2310-01
      speaker: Assistant
      english: He just stepped out. Can I take a message?
      korean: 방금 자리를 비우셨어요. 메모 남겨 드릴까요?
      notes:
        - phrase: stepped out
          meaning: 잠깐 자리를 비웠다
          explanation: 곧 돌아온다는 느낌이 있어요. 어디 갔는지 밝히지 않아도 돼서 편해요.
    - id: s-2310-02
      speaker: Caller
      english: Yes, this is Dana Reese from City Printing.
      korean: 네, 시티 인쇄소의 데이나 리스입니다.
    - id: s-2310-03
      speaker: Caller
      english: His posters will be ready on the thirteenth.
      korean: 주문하신 포스터가 13일에 나와요.
    - id: s-2310-04
      speaker: Assistant
      english: Sorry, did you say the thirtieth?
      korean: 죄송한데, 30일이라고 하셨나요?
      notes:
        - phrase: did you say
          meaning: ~라고 하셨나요
          explanation: 들은 말을 뒤에 그대로 붙여 확인해요. 숫자가 헷갈릴 때 특히 유용해요.
    - id: s-2310-05
      speaker: Caller
      english: No, the thirteenth. That's this Friday.
      korean: 아니요, 13일이요. 이번 금요일이에요.
    - id: s-2310-06
      speaker: Assistant
      english: Oh, good. The show is on Saturday.
      korean: 아, 다행이네요. 행사가 토요일이거든요.
    - id: s-2310-07
      speaker: Assistant
      english: Does he need to call you back?
      korean: 다시 전화드리라고 할까요?
      notes:
        - phrase: call you back
          meaning: 답 전화를 하다
          explanation: 받은 전화에 답으로 거는 것은 again이 아니라 back이에요.
    - id: s-2310-08
      speaker: Caller
      english: Only if he wants to change something.
      korean: 바꾸고 싶은 게 있으실 때만요.

- id: d-2311
  level: A2
  topic: Work
  title: I got the job!
  voices: { Shawn: male, Yeri: female }
  sentences:
    - id: s-2311-00
      speaker: Shawn
      english: Guess what? I got the job!
      korean: 있잖아, 나 합격했어!
      notes:
        - phrase: got the job
          meaning: 그 일자리에 합격했다
          explanation: 입사 합격은 pass가 아니라 get으로 말해요. the는 지원했던 바로 그 자리를 가리켜요.
    - id: s-2311-01
      speaker: Yeri
      english: The one at the museum? That's wonderful!
      korean: 박물관 그 자리? 정말 잘됐다!
    - id: s-2311-02
      speaker: Shawn
      english: They called this morning, and I start next month.
      korean: 오늘 아침에 전화가 왔고, 다음 달부터 출근해.
    - id: s-2311-03
      speaker: Yeri
      english: Let's go out for dinner tonight.
      korean: 오늘 저녁은 나가서 먹자.

- id: d-2312
  level: A2
  topic: Work
  title: Safety rules in the warehouse
  voices: { Denise: female, Pablo: male }
  sentences:
    - id: s-2312-00
      speaker: Denise
      english: Before you start, I'll show you around.
      korean: 일 시작하기 전에 한 바퀴 안내해 줄게요.
      notes:
        - phrase: show you around
          meaning: 둘러보게 안내하다
          explanation: 처음 온 사람을 데리고 다니며 여기저기 보여 줄 때 써요.
    - id: s-2312-01
      speaker: Pablo
      english: This place is bigger than my high school.
      korean: 여기 제가 다닌 고등학교보다 크네요.
    - id: s-2312-02
      speaker: Denise
      english: Always walk between the yellow lines.
      korean: 항상 노란 선 안쪽으로 다니세요.
    - id: s-2312-03
      speaker: Pablo
      english: Why? What happens outside the lines?
      korean: 왜요? 선 밖으로 나가면 어떻게 되는데요?
    - id: s-2312-04
      speaker: Denise
      english: Watch out! That truck is backing up.
      korean: 조심해요! 저 트럭 후진해요.
      notes:
        - phrase: Watch out
          meaning: 조심해요
          explanation: 눈앞에 닥친 위험을 알릴 때 외쳐요. 미리 당부할 때는 Be careful이 어울려요.
    - id: s-2312-05
      speaker: Pablo
      english: Okay, now I understand.
      korean: 네, 이제 알겠어요.
    - id: s-2312-06
      speaker: Denise
      english: The drivers can't always see you.
      korean: 운전하는 사람한테는 안 보일 때가 있어요.
    - id: s-2312-07
      speaker: Denise
      english: Next, show me how you lift this box.
      korean: 다음으로, 이 상자를 어떻게 드는지 보여 줘요.
    - id: s-2312-08
      speaker: Pablo
      english: Easy. I go to the gym every day.
      korean: 쉽죠. 저 매일 헬스장 다녀요.
      notes:
        - phrase: the gym
          meaning: 헬스장
          explanation: 운동하러 간다고 할 때 '헬스'를 health로 옮기면 통하지 않아요.
    - id: s-2312-09
      speaker: Denise
      english: Stop! You're going to hurt your back.
      korean: 그만! 그러다 허리 다쳐요.
      notes:
        - phrase: hurt your back
          meaning: 허리를 다치다
          explanation: 아픈 허리는 back이라고 해요. waist는 허리둘레를 말할 때 써요.
    - id: s-2312-10
      speaker: Denise
      english: Bend your knees and use your legs.
      korean: 무릎을 굽히고 다리 힘을 쓰세요.
    - id: s-2312-11
      speaker: Pablo
      english: Oh, that feels much lighter.
      korean: 오, 훨씬 가볍게 느껴지네요.
      notes:
        - phrase: much lighter
          meaning: 훨씬 가벼운
          explanation: 비교급을 강조할 때는 very가 아니라 much를 써요.
    - id: s-2312-12
      speaker: Denise
      english: If it's too heavy, call someone.
      korean: 너무 무거우면 사람을 부르고요.
    - id: s-2312-13
      speaker: Pablo
      english: Got it. Are these shoes okay?
      korean: 알겠습니다. 이 신발은 괜찮나요?
    - id: s-2312-14
      speaker: Denise
      english: No, you need safety boots. What size are you?
      korean: 아니요, 안전화를 신어야 해요. 사이즈가 몇이에요?
    - id: s-2312-15
      speaker: Pablo
      english: Ten. Do I have to pay for them?
      korean: 10 사이즈요. 제 돈으로 사야 하나요?
    - id: s-2312-16
      speaker: Denise
      english: No, the company gives you a pair.
      korean: 아니요, 회사에서 한 켤레 줘요.
    - id: s-2312-17
      speaker: Denise
      english: Make sure you wear them every day.
      korean: 매일 꼭 신도록 하세요.
      notes:
        - phrase: Make sure
          meaning: 꼭 ~하세요
          explanation: 빠뜨리면 안 되는 일을 당부할 때 써요. 뒤에 주어와 동사가 와요.

- id: d-2313
  level: A2
  topic: Work
  title: Skipping the team dinner
  voices: { Gordon: male, Leah: female }
  sentences:
    - id: s-2313-00
      speaker: Gordon
      english: Are you coming to the team dinner tonight?
      korean: 오늘 저녁 회식에 와요?
      notes:
        - phrase: team dinner
          meaning: 팀 회식
          explanation: "'회식'에 딱 맞는 한 단어가 없어서 이렇게 풀어 말해요."
    - id: s-2313-01
      speaker: Leah
      english: I think I'll pass this time.
      korean: 이번에는 빠질까 해요.
      notes:
        - phrase: I'll pass
          meaning: 난 빠질게요
          explanation: 권유를 가볍게 사양하는 말이에요. this time을 붙이면 다음을 기약하는 느낌이 나요.
    - id: s-2313-02
      speaker: Gordon
      english: Come on, the company is paying!
      korean: 에이, 회사에서 내는 건데요!
    - id: s-2313-03
      speaker: Leah
      english: I know, but I worked late all week.
      korean: 알아요, 그런데 이번 주 내내 야근했어요.
    - id: s-2313-04
      speaker: Leah
      english: My kids were asleep every night when I got home.
      korean: 매일 집에 가면 애들이 자고 있었어요.
    - id: s-2313-05
      speaker: Gordon
      english: Oh, then you should go home.
      korean: 아, 그럼 집에 가셔야죠.
    - id: s-2313-06
      speaker: Leah
      english: Could we do lunch next time?
      korean: 다음엔 점심으로 하면 안 될까요?
    - id: s-2313-07
      speaker: Gordon
      english: Good idea. I'll bring it up tonight.
      korean: 좋은 생각이네요. 오늘 저녁에 얘기 꺼내 볼게요.
      notes:
        - phrase: bring it up
          meaning: 그 얘기를 꺼내다
          explanation: 대화 중에 어떤 화제를 먼저 꺼낸다는 뜻이에요. '브링이럽'처럼 이어져요.

- id: d-2314
  level: A2
  topic: Work
  title: A very loud keyboard
  voices: { Miriam: female, Zack: male }
  sentences:
    - id: s-2314-00
      speaker: Miriam
      english: Zack, is that a new keyboard?
      korean: 잭 씨, 그거 새 키보드예요?
    - id: s-2314-01
      speaker: Zack
      english: Yes! Don't you love the sound?
      korean: 네! 소리 좋지 않아요?
    - id: s-2314-02
      speaker: Miriam
      english: Actually, it's a little loud.
      korean: 사실은 좀 시끄러워요.
      notes:
        - phrase: Actually
          meaning: 사실은
          explanation: 상대의 기대와 다른 말을 할 때 앞에 붙이면 덜 갑작스러워요.
    - id: s-2314-03
      speaker: Miriam
      english: A customer heard it on the phone.
      korean: 고객이 통화하다가 그 소리를 들었어요.
    - id: s-2314-04
      speaker: Miriam
      english: He thought it was raining here.
      korean: 여기 비가 오는 줄 알더라고요.
    - id: s-2314-05
      speaker: Zack
      english: Really? I had no idea.
      korean: 정말요? 전혀 몰랐어요.
      notes:
        - phrase: had no idea
          meaning: 전혀 몰랐다
          explanation: didn't know보다 강해요. 일부러 그런 게 아니라는 뜻도 전해져요.
    - id: s-2314-06
      speaker: Zack
      english: I'll use my old one at the office.
      korean: 사무실에서는 전에 쓰던 걸 쓸게요.

- id: d-2315
  level: A2
  topic: Work
  title: Too much snow to drive
  voices: { Kendra: female, Mr. Yoon: male }
  sentences:
    - id: s-2315-00
      speaker: Kendra
      english: The road near my house is closed.
      korean: 집 근처 도로가 통제됐어요.
    - id: s-2315-01
      speaker: Mr. Yoon
      english: Is it because of the snow?
      korean: 눈 때문인가요?
      notes:
        - phrase: because of
          meaning: ~ 때문에
          explanation: 뒤에 명사가 오면 because of, 문장이 오면 because를 써요.
    - id: s-2315-02
      speaker: Kendra
      english: Yes, I can't even see my car.
      korean: 네, 제 차가 보이지도 않아요.
    - id: s-2315-03
      speaker: Mr. Yoon
      english: Stay home, and join the meeting online.
      korean: 집에 있다가 회의는 온라인으로 들어와요.

- id: d-2316
  level: A2
  topic: Work
  title: A visitor at the front desk
  voices: { Visitor: female, Clerk: male }
  sentences:
    - id: s-2316-00
      speaker: Visitor
      english: Hi, I'm here to see David Chen.
      korean: 안녕하세요, 데이비드 첸 씨를 뵈러 왔는데요.
      notes:
        - phrase: I'm here to see
          meaning: ~를 만나러 왔어요
          explanation: 방문 목적은 I came보다 I'm here to로 말하는 게 자연스러워요.
    - id: s-2316-01
      speaker: Clerk
      english: Do you have an appointment?
      korean: 약속하고 오셨나요?
      notes:
        - phrase: appointment
          meaning: (업무상) 약속
          explanation: 시간을 정해 만나는 약속이에요. promise는 무엇을 하겠다는 다짐이라 여기엔 안 맞아요.
    - id: s-2316-02
      speaker: Visitor
      english: Yes, at eleven. I'm a bit early.
      korean: 네, 열한 시요. 조금 일찍 왔어요.
    - id: s-2316-03
      speaker: Clerk
      english: Could you write your name and company here?
      korean: 여기에 성함과 회사명을 적어 주시겠어요?
    - id: s-2316-04
      speaker: Visitor
      english: Of course. Should I go up now?
      korean: 네. 지금 올라가면 되나요?
    - id: s-2316-05
      speaker: Clerk
      english: No, he'll come down and get you.
      korean: 아니요, 직접 모시러 내려오실 거예요.
    - id: s-2316-06
      speaker: Clerk
      english: I'll let him know you're here.
      korean: 오셨다고 전해 드릴게요.
      notes:
        - phrase: let him know
          meaning: 그분께 알리다
          explanation: 소식을 전할 때 tell보다 부드러워요. h가 빠져 '레림 노우'처럼 들려요.
    - id: s-2316-07
      speaker: Visitor
      english: Is there somewhere I can wait?
      korean: 기다릴 만한 곳이 있을까요?
    - id: s-2316-08
      speaker: Clerk
      english: Yes, there's a sofa next to the elevators.
      korean: 네, 엘리베이터 옆에 소파가 있습니다.

- id: d-2317
  level: A2
  topic: Work
  title: The kitchen is out of salmon
  voices: { Chef: female, Diego: male, Miles: male-2 }
  sentences:
    - id: s-2317-00
      speaker: Chef
      english: Listen, everyone. There's no more salmon.
      korean: 다들 들어요. 연어 다 나갔어요.
    - id: s-2317-01
      speaker: Diego
      english: But table six just ordered two!
      korean: 방금 6번 테이블에서 두 개 주문했는데요!
    - id: s-2317-02
      speaker: Chef
      english: Tell them we're sorry, and offer the steak.
      korean: 죄송하다고 하고 스테이크를 권해 드려요.
    - id: s-2317-03
      speaker: Diego
      english: They don't eat meat.
      korean: 그분들 고기는 안 드세요.
    - id: s-2317-04
      speaker: Miles
      english: We still have plenty of shrimp, Chef.
      korean: 셰프님, 새우는 아직 넉넉해요.
      notes:
        - phrase: plenty of
          meaning: 넉넉한
          explanation: 그냥 많은 게 아니라 필요한 만큼보다 더 있다는 뜻이에요.
    - id: s-2317-05
      speaker: Chef
      english: How long will shrimp pasta take?
      korean: 새우 파스타는 얼마나 걸려요?
    - id: s-2317-06
      speaker: Miles
      english: Eight minutes if I start now.
      korean: 지금 시작하면 8분이요.
    - id: s-2317-07
      speaker: Diego
      english: Hold on, I'll go and ask them.
      korean: 잠깐만요, 가서 여쭤볼게요.
      notes:
        - phrase: Hold on
          meaning: 잠깐 기다려요
          explanation: 하려던 일을 잠시 멈춰 달라는 말이에요. 전화에서 끊지 말라고 할 때도 써요.
    - id: s-2317-08
      speaker: Chef
      english: And tell them dessert is on the house.
      korean: 디저트는 서비스라고 말씀드리고요.
      notes:
        - phrase: on the house
          meaning: 가게에서 무료로 주는
          explanation: 공짜로 주는 '서비스'는 영어로 service라고 하지 않아요.

- id: d-2318
  level: A2
  topic: Work
  title: My first sale
  voices: { Tyrone: male, Gail: female }
  sentences:
    - id: s-2318-00
      speaker: Tyrone
      english: I just sold my first car!
      korean: 방금 처음으로 차를 팔았어요!
    - id: s-2318-01
      speaker: Gail
      english: Way to go! Who bought it?
      korean: 잘했어요! 누가 샀어요?
      notes:
        - phrase: Way to go
          meaning: 잘했어요
          explanation: 뭔가 해낸 사람에게 신나게 외치는 칭찬이에요. 길이나 방향과는 상관없어요.
    - id: s-2318-02
      speaker: Tyrone
      english: My uncle. Does that count?
      korean: 저희 삼촌이요. 그것도 쳐주나요?
      notes:
        - phrase: count
          meaning: 인정되다
          explanation: "'세다' 말고 실적이나 점수로 쳐준다는 뜻도 있어요."
    - id: s-2318-03
      speaker: Gail
      english: Of course. How many uncles do you have?
      korean: 그럼요. 삼촌이 몇 분이나 계세요?

- id: d-2319
  level: A2
  topic: Work
  title: Forty slides in ten minutes
  voices: { Soojin: female, Martin: male }
  sentences:
    - id: s-2319-00
      speaker: Soojin
      english: Could you take a look at my slides?
      korean: 제 발표 자료 좀 봐 주실래요?
      notes:
        - phrase: slides
          meaning: 발표 자료
          explanation: 우리가 흔히 말하는 '피피티'를 영어로는 slides라고 해요.
    - id: s-2319-01
      speaker: Martin
      english: Sure. How long is your talk?
      korean: 그럼요. 발표가 몇 분짜리예요?
    - id: s-2319-02
      speaker: Soojin
      english: Ten minutes, and I have forty slides.
      korean: 10분이고 슬라이드는 마흔 장이에요.
    - id: s-2319-03
      speaker: Martin
      english: That's way too many.
      korean: 너무 많은데요.
      notes:
        - phrase: way too many
          meaning: 많아도 너무 많은
          explanation: way는 too 앞에서 '훨씬'이라는 뜻으로 쓰여요. 길게 끌수록 강조돼요.
    - id: s-2319-04
      speaker: Soojin
      english: But I can talk really fast.
      korean: 그래도 저 말 진짜 빨리 할 수 있어요.
    - id: s-2319-05
      speaker: Martin
      english: What's the most important thing to remember?
      korean: 사람들이 꼭 기억해야 할 게 뭐예요?
    - id: s-2319-06
      speaker: Soojin
      english: Our online sales doubled this year.
      korean: 올해 온라인 매출이 두 배가 됐다는 거요.
    - id: s-2319-07
      speaker: Martin
      english: I don't see that anywhere.
      korean: 그 내용은 어디에도 안 보이는데요.
    - id: s-2319-08
      speaker: Soojin
      english: It's on the last slide.
      korean: 마지막 장에 있어요.
    - id: s-2319-09
      speaker: Martin
      english: Start with that one, and keep seven more.
      korean: 그걸로 시작하고 일곱 장만 더 남기세요.
      notes:
        - phrase: Start with
          meaning: ~부터 시작하다
          explanation: 맨 처음에 다룰 것을 말할 때는 from보다 with가 자연스러워요.

- id: d-2320
  level: A2
  topic: Work
  title: A goodbye gift for Helen
  voices: { Kofi: male, Renee: female }
  sentences:
    - id: s-2320-00
      speaker: Kofi
      english: Did you hear? Helen is leaving next month.
      korean: 들었어요? 헬렌 씨가 다음 달에 그만둔대요.
    - id: s-2320-01
      speaker: Renee
      english: Yes, she's going to open her own shop.
      korean: 네, 자기 가게를 차린다면서요.
    - id: s-2320-02
      speaker: Kofi
      english: We're buying her a gift. Do you want to chip in?
      korean: 선물을 사려고 하는데 같이 보탤래요?
      notes:
        - phrase: chip in
          meaning: 돈을 조금씩 보태다
          explanation: 여럿이 돈을 모아 하나를 살 때 써요.
    - id: s-2320-03
      speaker: Renee
      english: Sure. How much is everyone giving?
      korean: 그럼요. 다들 얼마씩 내요?
    - id: s-2320-04
      speaker: Kofi
      english: Ten dollars, but it's up to you.
      korean: 10달러씩인데, 편한 대로 하세요.
      notes:
        - phrase: up to you
          meaning: 정하기 나름인
          explanation: 결정을 상대에게 맡기면서 부담을 덜어 줄 때 써요.
    - id: s-2320-05
      speaker: Renee
      english: Here's twenty. She taught me everything.
      korean: 여기 20달러요. 저한테 일을 다 가르쳐 준 분이에요.
    - id: s-2320-06
      speaker: Kofi
      english: Please sign the card, too.
      korean: 카드에 이름도 적어 주세요.
    - id: s-2320-07
      speaker: Renee
      english: Quick, put it away! She's coming.
      korean: 얼른 치워요! 헬렌 씨 와요.
      notes:
        - phrase: put it away
          meaning: 안 보이게 치우다
          explanation: 서랍이나 가방에 넣어 둔다는 뜻이에요. 버리는 것은 throw it away예요.

- id: d-2321
  level: A2
  topic: Work
  title: A quiet night for the guard
  voices: { Lorna: female, Vince: male }
  sentences:
    - id: s-2321-00
      speaker: Lorna
      english: Morning, Vince. Did anything happen last night?
      korean: 좋은 아침이에요, 빈스 씨. 밤새 별일 없었어요?
    - id: s-2321-01
      speaker: Vince
      english: The alarm went off at two.
      korean: 두 시에 경보가 울렸어요.
      notes:
        - phrase: went off
          meaning: (경보가) 울렸다
          explanation: off가 있지만 꺼진 게 아니라 갑자기 울리기 시작했다는 뜻이에요.
    - id: s-2321-02
      speaker: Lorna
      english: What? Did someone break in?
      korean: 네? 누가 침입했어요?
      notes:
        - phrase: break in
          meaning: 침입하다
          explanation: 문이나 창을 억지로 열고 들어오는 것을 말해요.
    - id: s-2321-03
      speaker: Vince
      english: Yes, through the kitchen window.
      korean: 네, 탕비실 창문으로요.
    - id: s-2321-04
      speaker: Vince
      english: He was small, gray, and very hungry.
      korean: 작고 회색이고 배가 많이 고픈 녀석이었어요.
    - id: s-2321-05
      speaker: Lorna
      english: Are you talking about a cat?
      korean: 지금 고양이 얘기 하는 거예요?
    - id: s-2321-06
      speaker: Vince
      english: He's sleeping under your chair right now.
      korean: 지금 로나 씨 의자 밑에서 자고 있어요.
    - id: s-2321-07
      speaker: Lorna
      english: Go home. I'll take it from here.
      korean: 퇴근하세요. 이제부터는 제가 맡을게요.
      notes:
        - phrase: take it from here
          meaning: 여기서부터 맡다
          explanation: 다른 사람이 하던 일을 넘겨받을 때 써요.

- id: d-2322
  level: A2
  topic: Work
  title: Is that the fire alarm?
  voices: { Edgar: male, Naomi: female }
  sentences:
    - id: s-2322-00
      speaker: Edgar
      english: What's that noise? Is there a fire?
      korean: 이게 무슨 소리예요? 불났어요?
    - id: s-2322-01
      speaker: Naomi
      english: It's just a fire drill, but we have to go.
      korean: 그냥 소방 훈련인데 그래도 나가야 해요.
      notes:
        - phrase: fire drill
          meaning: 소방 훈련
          explanation: drill은 비상시에 대비해 반복하는 훈련을 말해요.
    - id: s-2322-02
      speaker: Edgar
      english: Can I finish this email first?
      korean: 이 메일만 마저 쓰고 가면 안 돼요?
    - id: s-2322-03
      speaker: Naomi
      english: No, leave everything and take the stairs.
      korean: 안 돼요, 다 두고 계단으로 가세요.

- id: d-2323
  level: A2
  topic: Work
  title: Eight hours are missing
  voices: { Amir: male, Colleen: female }
  sentences:
    - id: s-2323-00
      speaker: Amir
      english: I think there's a mistake in my paycheck.
      korean: 제 급여가 잘못 나온 것 같아요.
      notes:
        - phrase: paycheck
          meaning: 급여
          explanation: 원래는 급여 수표지만 계좌로 받는 돈도 이렇게 불러요.
    - id: s-2323-01
      speaker: Amir
      english: I worked five days, but you paid me for four.
      korean: 닷새 일했는데 나흘 치만 들어왔어요.
    - id: s-2323-02
      speaker: Colleen
      english: Let me check. Were you here on Tuesday?
      korean: 확인해 볼게요. 화요일에 나오셨어요?
    - id: s-2323-03
      speaker: Amir
      english: Yes, I opened the store that day.
      korean: 네, 그날 제가 가게 문을 열었어요.
    - id: s-2323-04
      speaker: Colleen
      english: It looks like you didn't clock in.
      korean: 출근 기록을 안 찍으신 것 같네요.
      notes:
        - phrase: clock in
          meaning: 출근 기록을 찍다
          explanation: 카드나 앱으로 출근 시각을 남기는 거예요. 퇴근할 때는 clock out이에요.
    - id: s-2323-05
      speaker: Amir
      english: Oh, right. The machine was broken.
      korean: 아, 맞다. 기계가 고장 났었어요.
    - id: s-2323-06
      speaker: Colleen
      english: I'll add the hours to your next check.
      korean: 다음 급여에 그 시간을 넣어 드릴게요.
    - id: s-2323-07
      speaker: Amir
      english: Could I get it sooner? I have to pay rent.
      korean: 더 빨리 받을 수 없을까요? 월세를 내야 해서요.
    - id: s-2323-08
      speaker: Colleen
      english: All right, I'll take care of it today.
      korean: 알겠어요, 오늘 처리해 드릴게요.
      notes:
        - phrase: take care of it
          meaning: 처리하다
          explanation: 사람을 돌본다는 뜻 외에 일을 책임지고 해결한다는 뜻으로도 많이 써요.

- id: d-2324
  level: A2
  topic: Work
  title: Planning the company picnic
  voices: { Tanya: female, Brett: male, Hoon: male-2 }
  sentences:
    - id: s-2324-00
      speaker: Tanya
      english: We need a place for the company picnic.
      korean: 회사 야유회 장소를 정해야 해요.
    - id: s-2324-01
      speaker: Brett
      english: Why don't we climb a mountain again?
      korean: 또 등산하는 게 어때요?
      notes:
        - phrase: Why don't we
          meaning: ~하는 게 어때요
          explanation: 이유를 묻는 말이 아니라 같이 하자는 제안이에요.
    - id: s-2324-02
      speaker: Hoon
      english: Please, no. I couldn't walk for a week.
      korean: 제발 그건 안 돼요. 일주일 동안 못 걸었어요.
    - id: s-2324-03
      speaker: Tanya
      english: And only nine people came last year.
      korean: 작년에 아홉 명밖에 안 왔고요.
    - id: s-2324-04
      speaker: Brett
      english: Fine. Do you have a better idea?
      korean: 알겠어요. 더 좋은 생각 있어요?
    - id: s-2324-05
      speaker: Hoon
      english: There's a nice park by the lake.
      korean: 호숫가에 괜찮은 공원이 있어요.
    - id: s-2324-06
      speaker: Hoon
      english: It's closer, and it's completely flat.
      korean: 더 가깝고 완전히 평지예요.
    - id: s-2324-07
      speaker: Tanya
      english: What if it rains?
      korean: 비가 오면 어떡하죠?
      notes:
        - phrase: What if
          meaning: ~하면 어쩌죠
          explanation: 걱정되는 상황을 물을 때 써요. 앞으로의 일이어도 뒤에는 현재형이 와요.
    - id: s-2324-08
      speaker: Hoon
      english: Some of the tables have a roof.
      korean: 지붕 있는 테이블도 있어요.
    - id: s-2324-09
      speaker: Brett
      english: Okay. Which Saturday is best?
      korean: 좋아요. 어느 토요일이 제일 나을까요?
    - id: s-2324-10
      speaker: Tanya
      english: Nobody wants to give up a Saturday.
      korean: 토요일을 반납하고 싶은 사람은 없어요.
      notes:
        - phrase: give up
          meaning: 내놓다, 포기하다
          explanation: 하던 일을 그만둘 때뿐 아니라 내 시간이나 자리를 내줄 때도 써요.
    - id: s-2324-11
      speaker: Tanya
      english: Let's go on a Friday afternoon instead.
      korean: 대신 금요일 오후에 가요.
    - id: s-2324-12
      speaker: Brett
      english: Then everyone will come for sure.
      korean: 그럼 틀림없이 다 오겠네요.
      notes:
        - phrase: for sure
          meaning: 틀림없이
          explanation: 문장 끝에 붙여 확신을 나타내요. 대답으로 쓰면 '물론이죠'가 돼요.
    - id: s-2324-13
      speaker: Tanya
      english: Who wants to be in charge of food?
      korean: 음식은 누가 맡을래요?
      notes:
        - phrase: in charge of
          meaning: ~을 담당하는
          explanation: 담당자가 누구인지 물을 때도 Who's in charge라고 해요.
    - id: s-2324-14
      speaker: Hoon
      english: I'll do it. My cousin has a food truck.
      korean: 제가 할게요. 사촌이 푸드 트럭을 하거든요.
    - id: s-2324-15
      speaker: Brett
      english: And I'll plan a race around the lake.
      korean: 저는 호수 한 바퀴 달리기를 준비할게요.
    - id: s-2324-16
      speaker: Hoon
      english: Brett, that's eight miles.
      korean: 브렛 씨, 그거 8마일이에요.
    - id: s-2324-17
      speaker: Tanya
      english: Maybe you can just bring the drinks.
      korean: 그냥 음료만 챙겨 오시는 게 좋겠어요.

- id: d-2325
  level: A2
  topic: Work
  title: I sent it to everyone
  voices: { Jasper: male, Monique: female }
  sentences:
    - id: s-2325-00
      speaker: Jasper
      english: Oh, no. I just did something stupid.
      korean: 어떡해. 방금 바보 같은 짓을 했어요.
    - id: s-2325-01
      speaker: Monique
      english: Is this about the picture of your baby?
      korean: 아기 사진 얘기예요?
    - id: s-2325-02
      speaker: Jasper
      english: You got it, too? It was for my wife.
      korean: 모니크 씨도 받았어요? 아내한테 보내려던 건데.
    - id: s-2325-03
      speaker: Jasper
      english: I sent it to the whole company by mistake.
      korean: 실수로 전 직원한테 보냈어요.
      notes:
        - phrase: by mistake
          meaning: 실수로
          explanation: 관사 없이 써요. 반대로 '일부러'는 on purpose예요.
    - id: s-2325-04
      speaker: Jasper
      english: Is there any way to get it back?
      korean: 회수할 방법이 없을까요?
      notes:
        - phrase: Is there any way
          meaning: 혹시 방법이 있을까요
          explanation: 어려울 줄 알면서도 한번 물어볼 때 쓰는 말이에요.
    - id: s-2325-05
      speaker: Monique
      english: It's too late. Thirty people already answered.
      korean: 늦었어요. 벌써 서른 명이 답장했어요.
    - id: s-2325-06
      speaker: Jasper
      english: Am I in trouble?
      korean: 저 큰일 난 건가요?
      notes:
        - phrase: in trouble
          meaning: 혼나게 생긴
          explanation: 윗사람에게 꾸중 들을 처지일 때 자주 써요.
    - id: s-2325-07
      speaker: Monique
      english: No, the president wants more pictures.
      korean: 아니요, 사장님이 사진 더 보내 달래요.

- id: d-2326
  level: A2
  topic: Work
  title: Plants on the desk
  voices: { Elena: female, Russ: male }
  sentences:
    - id: s-2326-00
      speaker: Elena
      english: I'll be on vacation all next week.
      korean: 저 다음 주 내내 휴가예요.
      notes:
        - phrase: on vacation
          meaning: 휴가 중인
          explanation: 휴가 중이라는 상태를 말할 때는 a나 the 없이 써요.
    - id: s-2326-01
      speaker: Elena
      english: Could you water my plant while I'm away?
      korean: 저 없는 동안 화분에 물 좀 주실래요?
    - id: s-2326-02
      speaker: Russ
      english: Are you sure? I killed the last one.
      korean: 괜찮겠어요? 지난번 건 제가 죽였잖아요.
    - id: s-2326-03
      speaker: Elena
      english: Just one cup this time, not one every day.
      korean: 이번엔 매일 한 컵 말고 딱 한 컵만요.

- id: d-2327
  level: A2
  topic: Work
  title: A late delivery to the job site
  voices: { Driver: male, Roberta: female }
  sentences:
    - id: s-2327-00
      speaker: Driver
      english: Hi, I have your wood, but I'm lost.
      korean: 여보세요, 목재 싣고 가는 중인데 길을 잃었어요.
    - id: s-2327-01
      speaker: Roberta
      english: We expected you an hour ago.
      korean: 한 시간 전에 오실 줄 알았는데요.
    - id: s-2327-02
      speaker: Roberta
      english: My workers are just standing around.
      korean: 저희 인부들이 손 놓고 서 있어요.
      notes:
        - phrase: standing around
          meaning: 하는 일 없이 서 있는
          explanation: around가 붙으면 별일 없이 시간을 보낸다는 느낌이 나요. sit around도 마찬가지예요.
    - id: s-2327-03
      speaker: Driver
      english: Sorry, your street isn't on my map.
      korean: 죄송해요, 지도에 그 길이 안 나와요.
    - id: s-2327-04
      speaker: Roberta
      english: That's because we just built it.
      korean: 저희가 얼마 전에 낸 길이라서 그래요.
      notes:
        - phrase: That's because
          meaning: 그건 ~라서 그래요
          explanation: 상대가 말한 일의 이유를 설명할 때 써요. 뒤에 원인이 와요.
    - id: s-2327-05
      speaker: Roberta
      english: What can you see right now?
      korean: 지금 뭐가 보이세요?
    - id: s-2327-06
      speaker: Driver
      english: A gas station and a white church.
      korean: 주유소랑 하얀 교회요.
    - id: s-2327-07
      speaker: Roberta
      english: Stay there. I'll send someone to get you.
      korean: 거기 계세요. 모시러 갈 사람을 보낼게요.

- id: d-2328
  level: A2
  topic: Work
  title: One more day for the report
  voices: { Neil: male, Ms. Adams: female }
  sentences:
    - id: s-2328-00
      speaker: Ms. Adams
      english: How's the sales report going?
      korean: 매출 보고서는 어떻게 돼 가요?
    - id: s-2328-01
      speaker: Neil
      english: It's about half done.
      korean: 절반쯤 했습니다.
    - id: s-2328-02
      speaker: Ms. Adams
      english: Only half? It's due at five today.
      korean: 절반밖에요? 오늘 다섯 시까지인데요.
      notes:
        - phrase: due
          meaning: 마감인
          explanation: 제출할 것을 주어로 하고 due 뒤에 기한을 말해요.
    - id: s-2328-03
      speaker: Neil
      english: I'm still waiting for the numbers from Boston.
      korean: 보스턴 쪽 수치를 아직 기다리고 있어서요.
    - id: s-2328-04
      speaker: Neil
      english: Could I have one more day?
      korean: 하루만 더 주실 수 있을까요?
    - id: s-2328-05
      speaker: Ms. Adams
      english: Why didn't you tell me earlier?
      korean: 왜 더 일찍 말하지 않았어요?
    - id: s-2328-06
      speaker: Neil
      english: I didn't want to bother you.
      korean: 번거롭게 해 드리고 싶지 않았습니다.
      notes:
        - phrase: bother
          meaning: 번거롭게 하다
          explanation: 바쁜 사람에게 말을 걸 때도 Sorry to bother you라고 해요.
    - id: s-2328-07
      speaker: Ms. Adams
      english: Next time, please bother me.
      korean: 다음에는 번거롭게 해 주세요.
    - id: s-2328-08
      speaker: Ms. Adams
      english: I'll call Boston, and you finish by noon tomorrow.
      korean: 보스턴에는 제가 전화할 테니 내일 정오까지 끝내요.
      notes:
        - phrase: by noon
          meaning: 정오까지
          explanation: 끝내야 하는 기한에는 by를 써요. until은 그때까지 계속한다는 뜻이에요.

- id: d-2329
  level: A2
  topic: Work
  title: Our team is moving upstairs
  voices: { Lamar: male, Bora: female }
  sentences:
    - id: s-2329-00
      speaker: Lamar
      english: Why are you packing? Did you quit?
      korean: 왜 짐을 싸요? 그만뒀어요?
      notes:
        - phrase: quit
          meaning: 그만두다
          explanation: 스스로 회사를 나갈 때 써요. 과거형도 quit으로 모양이 같아요.
    - id: s-2329-01
      speaker: Bora
      english: No, our team is moving to the ninth floor.
      korean: 아니요, 저희 팀이 9층으로 옮겨요.
    - id: s-2329-02
      speaker: Lamar
      english: Lucky you! They have a better coffee machine.
      korean: 좋겠어요! 거기 커피 머신이 더 좋잖아요.
    - id: s-2329-03
      speaker: Bora
      english: Come and visit, and bring your own cup.
      korean: 놀러 와요. 컵은 챙겨 오고요.

- id: d-2330
  level: A2
  topic: Work
  title: The first haircut for a customer
  voices: { Stella: female, Kenji: male }
  sentences:
    - id: s-2330-00
      speaker: Stella
      english: Kenji, the next customer is yours.
      korean: 켄지 씨, 다음 손님은 켄지 씨가 맡아요.
    - id: s-2330-01
      speaker: Kenji
      english: Mine? I don't think I'm ready.
      korean: 제가요? 아직 준비가 안 된 것 같은데요.
      notes:
        - phrase: I don't think
          meaning: ~ 아닌 것 같아요
          explanation: 영어는 I think I'm not보다 think 쪽을 부정하는 게 자연스러워요.
    - id: s-2330-02
      speaker: Stella
      english: You practiced every night for six months.
      korean: 여섯 달 동안 밤마다 연습했잖아요.
    - id: s-2330-03
      speaker: Kenji
      english: Yes, but plastic heads don't complain.
      korean: 네, 그런데 마네킹은 불평을 안 하잖아요.
    - id: s-2330-04
      speaker: Stella
      english: He only wants a simple cut.
      korean: 간단한 커트만 하실 거예요.
    - id: s-2330-05
      speaker: Stella
      english: Go slowly, and don't cut too much at once.
      korean: 천천히 하고, 한 번에 너무 많이 자르지 말아요.
      notes:
        - phrase: at once
          meaning: 한 번에
          explanation: "'즉시'라는 뜻도 있지만 양과 함께 쓰면 '한꺼번에'예요."
    - id: s-2330-06
      speaker: Kenji
      english: Will you stay close, just in case?
      korean: 혹시 모르니까 가까이 계셔 주실래요?
      notes:
        - phrase: just in case
          meaning: 혹시 모르니까
          explanation: 만일에 대비한다는 말로, 문장 끝에 덧붙이기 좋아요.
    - id: s-2330-07
      speaker: Stella
      english: I'll be at the next chair.
      korean: 바로 옆자리에 있을게요.
    - id: s-2330-08
      speaker: Kenji
      english: Okay. I'll go and say hello.
      korean: 네. 가서 인사드릴게요.

- id: d-2331
  level: A2
  topic: Work
  title: You're on mute
  voices: { Phil: male, Aisha: female }
  sentences:
    - id: s-2331-00
      speaker: Phil
      english: Aisha, I think you're on mute.
      korean: 아이샤 씨, 음소거돼 있는 것 같아요.
      notes:
        - phrase: on mute
          meaning: 음소거 상태인
          explanation: 화상 회의에서 상대 마이크가 꺼져 있을 때 써요. 다시 켜는 것은 unmute예요.
    - id: s-2331-01
      speaker: Aisha
      english: Oh! How much did you miss?
      korean: 앗! 어디부터 못 들으셨어요?
    - id: s-2331-02
      speaker: Phil
      english: Everything after good morning.
      korean: 아침 인사 다음부터 전부요.
    - id: s-2331-03
      speaker: Aisha
      english: Okay, let me start over.
      korean: 알겠어요, 처음부터 다시 할게요.

- id: d-2332
  level: A2
  topic: Work
  title: Back from a week away
  voices: { Doug: male, Celia: female }
  sentences:
    - id: s-2332-00
      speaker: Celia
      english: Welcome back! You look so relaxed.
      korean: 잘 다녀왔어요? 얼굴이 정말 편안해 보여요.
    - id: s-2332-01
      speaker: Doug
      english: I didn't open my laptop once.
      korean: 노트북을 한 번도 안 열었거든요.
    - id: s-2332-02
      speaker: Doug
      english: So, what did I miss?
      korean: 그래서, 저 없는 동안 무슨 일 있었어요?
      notes:
        - phrase: what did I miss
          meaning: 그동안 무슨 일 있었어요
          explanation: 자리를 비웠다 돌아와서 놓친 소식을 물을 때 써요.
    - id: s-2332-03
      speaker: Celia
      english: Well, we have a new manager.
      korean: 음, 팀장님이 새로 오셨어요.
    - id: s-2332-04
      speaker: Celia
      english: And we lost our biggest customer.
      korean: 그리고 제일 큰 거래처를 놓쳤고요.
    - id: s-2332-05
      speaker: Doug
      english: You're kidding! I was only gone for a week.
      korean: 설마요! 겨우 일주일 비웠는데.
      notes:
        - phrase: You're kidding
          meaning: 설마요
          explanation: 믿기 힘든 소식에 놀라는 말이에요. 정말 농담이냐고 따지는 건 아니에요.
    - id: s-2332-06
      speaker: Celia
      english: Also, there's a meeting in five minutes.
      korean: 그리고 5분 뒤에 회의가 있어요.
      notes:
        - phrase: in five minutes
          meaning: 5분 뒤에
          explanation: 지금부터 얼마 뒤인지는 after가 아니라 in으로 말해요.
    - id: s-2332-07
      speaker: Doug
      english: Tell me the rest on the way.
      korean: 나머지는 가면서 얘기해 줘요.
