- id: d-3200
  level: B1
  topic: Getting Around
  title: Pulled over in a school zone
  voices: { Officer: female, Daeho: male }
  sentences:
    - id: s-3200-00
      speaker: Officer
      english: Good morning. Do you know why I pulled you over?
      korean: 안녕하세요. 왜 차를 세우라고 했는지 아십니까?
      notes:
        - phrase: pulled you over
          meaning: 차를 세우게 했다
          explanation: 단속을 당한 쪽에서는 I got pulled over라고 말해요.
    - id: s-3200-01
      speaker: Daeho
      english: I'm not sure, Officer. I thought the speed limit was thirty-five.
      korean: 잘 모르겠습니다, 경관님. 제한 속도가 35마일인 줄 알았는데요.
    - id: s-3200-02
      speaker: Officer
      english: It drops to twenty when the school lights are flashing.
      korean: 학교 앞 경고등이 깜빡일 때는 20마일로 내려갑니다.
    - id: s-3200-03
      speaker: Officer
      english: I'll need to see your license and registration, please.
      korean: 면허증과 차량 등록증을 보여 주십시오.
      notes:
        - phrase: license and registration
          meaning: 면허증과 차량 등록증
          explanation: 교통 단속에서 짝으로 듣는 말이에요. 보험 증서도 함께 요구하곤 해요.
    - id: s-3200-04
      speaker: Daeho
      english: They're in the glove box. Is it okay if I open it?
      korean: 글러브 박스에 있는데요. 열어도 될까요?
      notes:
        - phrase: Is it okay if
          meaning: ~해도 될까요?
          explanation: 미국에서 단속 중에는 손을 움직이기 전에 이렇게 먼저 알리는 게 좋아요.
    - id: s-3200-05
      speaker: Officer
      english: Go ahead. Have you lived in the area long?
      korean: 그러세요. 이 지역에 오래 사셨습니까?
    - id: s-3200-06
      speaker: Daeho
      english: Only two weeks, and I've never driven this way before.
      korean: 2주밖에 안 됐고 이 길로는 운전해 본 적이 없어요.
    - id: s-3200-07
      speaker: Officer
      english: Your record's clean, so I'll let you off with a warning.
      korean: 위반 기록이 없으니 경고만 하고 보내 드리겠습니다.
      notes:
        - phrase: let you off
          meaning: 봐주다
          explanation: 받아야 할 벌을 면해 주거나 가볍게 해 줄 때 써요.
    - id: s-3200-08
      speaker: Daeho
      english: I appreciate it, and I'll watch for those lights from now on.
      korean: 감사합니다, 앞으로는 그 경고등을 잘 보겠습니다.

- id: d-3201
  level: B1
  topic: Getting Around
  title: Stopped between stations
  voices: { Noel: male, Woman: female }
  sentences:
    - id: s-3201-00
      speaker: Noel
      english: Did you catch what they said about why we've stopped?
      korean: 왜 멈췄다고 하는지 알아들으셨어요?
      notes:
        - phrase: catch
          meaning: 알아듣다
          explanation: 안내 방송처럼 빠르거나 흐릿한 말을 들었는지 물을 때 써요.
    - id: s-3201-01
      speaker: Woman
      english: There's a signal problem ahead, but we should be moving shortly.
      korean: 앞쪽에 신호 문제가 있는데 곧 출발할 거래요.

- id: d-3202
  level: B1
  topic: Getting Around
  title: The car has been towed
  voices: { Yuna: female, Carlos: male, Clerk: male-2 }
  sentences:
    - id: s-3202-00
      speaker: Yuna
      english: Carlos, isn't this where we left the car?
      korean: 카를로스, 우리 차 여기 세워 두지 않았어?
    - id: s-3202-01
      speaker: Carlos
      english: It was right here, between the mailbox and that tree.
      korean: 바로 여기, 우체통이랑 저 나무 사이에 있었어.
    - id: s-3202-02
      speaker: Yuna
      english: Somebody stole it! We have to call the police.
      korean: 누가 훔쳐 갔어! 경찰에 신고해야 해.
    - id: s-3202-03
      speaker: Carlos
      english: Hang on, there's a sign hidden behind these branches.
      korean: 잠깐, 이 나뭇가지 뒤에 표지판이 가려져 있어.
    - id: s-3202-04
      speaker: Carlos
      english: It says this is a tow-away zone from four to six.
      korean: 4시부터 6시까지는 견인 구역이라고 쓰여 있어.
      notes:
        - phrase: tow-away zone
          meaning: 견인 구역
          explanation: 출퇴근 시간에만 적용되는 곳도 있으니 표지판의 시간을 함께 봐요.
    - id: s-3202-05
      speaker: Yuna
      english: Take a picture of that while I call the number.
      korean: 내가 그 번호로 전화하는 동안 그거 사진 찍어 놔.
    - id: s-3202-06
      speaker: Clerk
      english: City Towing, what can I help you with?
      korean: 시 견인 보관소입니다, 무엇을 도와드릴까요?
    - id: s-3202-07
      speaker: Yuna
      english: I think my car got towed from Walnut Street this afternoon.
      korean: 오늘 오후에 월넛 스트리트에서 제 차가 견인된 것 같아요.
      notes:
        - phrase: got towed
          meaning: 견인당했다
          explanation: 달갑지 않은 일을 당했을 때는 was 대신 got을 자주 써요.
    - id: s-3202-08
      speaker: Clerk
      english: Can you describe it and give me the plate number?
      korean: 어떤 차인지 설명해 주시고 차량 번호도 알려 주시겠어요?
    - id: s-3202-09
      speaker: Yuna
      english: It's a dark green hatchback, and the plate ends in seven one nine.
      korean: 진녹색 해치백이고 번호는 719로 끝나요.
    - id: s-3202-10
      speaker: Clerk
      english: Yes, that one was brought in about an hour ago.
      korean: 네, 그 차는 한 시간쯤 전에 들어왔네요.
    - id: s-3202-11
      speaker: Yuna
      english: Well, at least it hasn't been stolen.
      korean: 그래도 도난당한 건 아니네요.
      notes:
        - phrase: at least
          meaning: 그나마, 적어도
          explanation: 나쁜 상황에서 다행인 점을 찾을 때 써요.
    - id: s-3202-12
      speaker: Yuna
      english: What do I need to do to get it back?
      korean: 차를 되찾으려면 어떻게 해야 하나요?
    - id: s-3202-13
      speaker: Clerk
      english: Bring your license and something that proves you own it.
      korean: 면허증하고 차주임을 증명할 서류를 가져오세요.
    - id: s-3202-14
      speaker: Yuna
      english: The problem is that all the papers are inside the car.
      korean: 문제는 서류가 전부 차 안에 있다는 거예요.
      notes:
        - phrase: The problem is that
          meaning: 문제는 ~라는 것이다
          explanation: 상대 말대로 하기 어려운 사정을 꺼낼 때 써요.
    - id: s-3202-15
      speaker: Clerk
      english: That's fine, one of us will walk you out to get them.
      korean: 괜찮아요, 꺼내 오시게 직원이 같이 가 드릴 거예요.
    - id: s-3202-16
      speaker: Yuna
      english: And how much is all this going to cost me?
      korean: 그럼 비용은 전부 얼마나 들까요?
    - id: s-3202-17
      speaker: Clerk
      english: It's two hundred for the tow, not counting the parking ticket.
      korean: 주차 위반 과태료는 빼고 견인비가 200달러예요.
      notes:
        - phrase: not counting
          meaning: ~은 빼고
          explanation: 말한 금액이나 수에 들어 있지 않은 것을 밝힐 때 써요.
    - id: s-3202-18
      speaker: Yuna
      english: That doesn't seem fair, because the sign was completely covered.
      korean: 표지판이 완전히 가려져 있었는데 그건 부당한 것 같아요.
    - id: s-3202-19
      speaker: Clerk
      english: You can request a hearing, but you have to pay up front.
      korean: 이의 심사를 신청하실 수는 있는데 돈은 먼저 내셔야 해요.
      notes:
        - phrase: pay up front
          meaning: 먼저 돈을 내다
          explanation: 결과나 서비스를 받기 전에 내는 선불을 말해요.
    - id: s-3202-20
      speaker: Clerk
      english: If you win, the city will give you a full refund.
      korean: 인정되면 시에서 전액 환불해 드려요.
    - id: s-3202-21
      speaker: Yuna
      english: Could I come and get it tomorrow morning instead?
      korean: 대신 내일 아침에 찾으러 가도 될까요?
    - id: s-3202-22
      speaker: Clerk
      english: You could, but we charge fifty dollars to keep it overnight.
      korean: 그러셔도 되지만 하룻밤 보관료로 50달러를 받아요.
      notes:
        - phrase: overnight
          meaning: 하룻밤 동안
          explanation: 앞에 for 없이 써요. 밤샘 주차는 overnight parking이에요.
    - id: s-3202-23
      speaker: Yuna
      english: Then I'll come now. How late are you open?
      korean: 그럼 지금 갈게요. 몇 시까지 하세요?
      notes:
        - phrase: How late are you open
          meaning: 몇 시까지 하세요?
          explanation: 문 닫는 시간을 묻는 말로, 가게나 기관을 you로 불러요.
    - id: s-3202-24
      speaker: Clerk
      english: Until seven, and we're under the highway on Dock Road.
      korean: 7시까지고, 독 로드의 고속도로 밑에 있어요.
    - id: s-3202-25
      speaker: Carlos
      english: So what did they say? Do they have it?
      korean: 그래서 뭐래? 거기 있대?
    - id: s-3202-26
      speaker: Yuna
      english: Yes, but we've got forty minutes to get across town.
      korean: 응, 근데 40분 안에 시내 반대편까지 가야 해.
      notes:
        - phrase: across town
          meaning: 시내 반대편으로
          explanation: 같은 도시 안의 먼 곳을 말할 때 the 없이 써요.
    - id: s-3202-27
      speaker: Carlos
      english: The bus won't get us there in time, so I'll call a cab.
      korean: 버스로는 제시간에 못 가니까 내가 택시 부를게.
      notes:
        - phrase: cab
          meaning: 택시
          explanation: 미국에서는 taxi만큼 흔히 쓰는 말이에요.
    - id: s-3202-28
      speaker: Carlos
      english: I feel terrible, since I'm the one who pointed out this spot.
      korean: 이 자리를 알려 준 게 나라서 너무 미안하다.
    - id: s-3202-29
      speaker: Yuna
      english: I was driving, so it's my fault as much as yours.
      korean: 운전은 내가 했으니까 너만큼 내 잘못도 있어.
    - id: s-3202-30
      speaker: Carlos
      english: Let me pay half anyway, or I won't be able to sleep.
      korean: 그래도 반은 내가 낼게, 안 그러면 잠이 안 올 거야.
    - id: s-3202-31
      speaker: Yuna
      english: All right. How did the picture turn out?
      korean: 알았어. 사진은 어떻게 나왔어?
      notes:
        - phrase: turn out
          meaning: (결과가) 나오다
          explanation: 사진이나 요리가 잘됐는지 물을 때 자주 써요.
    - id: s-3202-32
      speaker: Carlos
      english: You can't see anything but leaves, which is perfect.
      korean: 나뭇잎밖에 안 보여, 딱 좋지.
    - id: s-3202-33
      speaker: Yuna
      english: Send it to me, and I'll ask for that hearing tonight.
      korean: 나한테 보내 줘, 오늘 밤에 이의 심사 신청할게.

- id: d-3203
  level: B1
  topic: Getting Around
  title: A dead battery at the store
  voices: { Priscilla: female, Man: male }
  sentences:
    - id: s-3203-00
      speaker: Priscilla
      english: Sorry to bother you, but my car won't start.
      korean: 실례지만 제 차가 시동이 안 걸려요.
    - id: s-3203-01
      speaker: Man
      english: Does it make any sound when you turn the key?
      korean: 키를 돌리면 무슨 소리가 나긴 해요?
    - id: s-3203-02
      speaker: Priscilla
      english: It just clicks. I think I left the headlights on.
      korean: 딸깍 소리만 나요. 전조등을 켜 둔 것 같아요.
      notes:
        - phrase: left the headlights on
          meaning: 전조등을 켜 두었다
          explanation: leave 뒤에 물건과 on을 쓰면 켠 채로 뒀다는 뜻이에요.
    - id: s-3203-03
      speaker: Man
      english: Then it sounds like your battery's dead.
      korean: 그럼 배터리가 방전된 것 같네요.
      notes:
        - phrase: dead
          meaning: 방전된
          explanation: 자동차뿐 아니라 휴대폰 배터리가 다 됐을 때도 써요.
    - id: s-3203-04
      speaker: Priscilla
      english: Would you be able to give me a jump?
      korean: 배터리 점프 좀 해 주실 수 있을까요?
      notes:
        - phrase: give me a jump
          meaning: 배터리를 연결해 시동을 걸어 주다
          explanation: 이때 쓰는 선은 jumper cables라고 해요.
    - id: s-3203-05
      speaker: Man
      english: Sure, let me bring my truck around and get the cables.
      korean: 그럼요, 제 트럭을 이쪽으로 대고 케이블을 꺼낼게요.
    - id: s-3203-06
      speaker: Man
      english: Okay, everything's connected, so give it a try.
      korean: 자, 다 연결됐으니까 한번 걸어 보세요.
    - id: s-3203-07
      speaker: Priscilla
      english: It started! Can I go straight home now?
      korean: 걸렸어요! 이제 바로 집에 가도 돼요?
    - id: s-3203-08
      speaker: Man
      english: Drive around for half an hour first so it can charge.
      korean: 충전되게 먼저 30분쯤 돌아다니세요.
    - id: s-3203-09
      speaker: Priscilla
      english: Then I'll take the long way, along the lake.
      korean: 그럼 호수를 따라 멀리 돌아서 갈게요.

- id: d-3204
  level: B1
  topic: Getting Around
  title: Starting a carpool
  voices: { Anita: female, Sungho: male }
  sentences:
    - id: s-3204-00
      speaker: Anita
      english: I didn't know you lived in Riverside, too.
      korean: 성호 씨도 리버사이드에 사시는 줄 몰랐어요.
    - id: s-3204-01
      speaker: Sungho
      english: We've probably been sitting in the same traffic for years.
      korean: 몇 년째 같은 길에서 차가 막혀 고생했겠네요.
    - id: s-3204-02
      speaker: Anita
      english: Have you ever thought about carpooling to work?
      korean: 카풀로 출근하는 거 생각해 보신 적 있어요?
    - id: s-3204-03
      speaker: Anita
      english: We could use the carpool lane and save twenty minutes.
      korean: 카풀 차선을 타면 20분은 아낄 수 있어요.
      notes:
        - phrase: carpool lane
          meaning: 다인승 전용 차선
          explanation: 정해진 인원 이상이 탄 차만 다녀요. 표지판에는 HOV라고도 적혀 있어요.
    - id: s-3204-04
      speaker: Sungho
      english: I'd love to. Should we take turns driving?
      korean: 좋죠. 번갈아 운전할까요?
      notes:
        - phrase: take turns
          meaning: 번갈아 하다
          explanation: 번갈아 할 일은 뒤에 ing형으로 붙여요.
    - id: s-3204-05
      speaker: Anita
      english: I get sick as a passenger, so I'd prefer to drive.
      korean: 저는 남의 차를 타면 멀미가 나서 제가 운전하는 게 좋아요.
    - id: s-3204-06
      speaker: Sungho
      english: Then you have to let me chip in for gas.
      korean: 그럼 기름값은 꼭 보태게 해 주세요.
      notes:
        - phrase: chip in
          meaning: 돈을 보태다
          explanation: 여럿이 비용을 조금씩 나눠 낼 때 써요.
    - id: s-3204-07
      speaker: Anita
      english: Okay. What should we do if one of us has to work late?
      korean: 그래요. 둘 중 하나가 야근해야 하면 어떻게 하죠?
    - id: s-3204-08
      speaker: Sungho
      english: I can always take the train home on those days.
      korean: 그런 날은 제가 전철로 퇴근하면 돼요.
    - id: s-3204-09
      speaker: Anita
      english: Then I'll be outside your building at seven thirty on Monday.
      korean: 그럼 월요일 7시 30분에 댁 앞으로 갈게요.

- id: d-3205
  level: B1
  topic: Getting Around
  title: The exit we just passed
  voices: { Lydia: female, Ben: male }
  sentences:
    - id: s-3205-00
      speaker: Lydia
      english: That was our exit! Weren't you listening to the GPS?
      korean: 방금 그게 우리 출구였어! 내비 안 듣고 있었어?
      notes:
        - phrase: the GPS
          meaning: 내비게이션
          explanation: 미국에서는 '내비' 대신 흔히 GPS라고 해요.
    - id: s-3205-01
      speaker: Ben
      english: I was, but that truck wouldn't let me change lanes.
      korean: 듣고 있었는데 저 트럭이 차선을 못 바꾸게 하잖아.
      notes:
        - phrase: change lanes
          meaning: 차선을 바꾸다
          explanation: 있던 차선과 옮길 차선이 있어서 복수로 써요.
    - id: s-3205-02
      speaker: Lydia
      english: The next one's in six miles, so start moving over now.
      korean: 다음 출구는 6마일 뒤니까 지금부터 옆으로 붙어.
    - id: s-3205-03
      speaker: Ben
      english: I will. Text your sister that we'll be fifteen minutes late.
      korean: 그럴게. 너희 언니한테 15분 늦는다고 문자 보내 줘.

- id: d-3206
  level: B1
  topic: Getting Around
  title: A bump at a red light
  voices: { Walt: male, Jiyoung: female }
  sentences:
    - id: s-3206-00
      speaker: Walt
      english: I'm so sorry about that. Is anybody hurt?
      korean: 정말 죄송합니다. 다치신 분 있나요?
    - id: s-3206-01
      speaker: Jiyoung
      english: I don't think so, but I'm a little shaken up.
      korean: 없는 것 같은데 좀 놀랐어요.
      notes:
        - phrase: shaken up
          meaning: 놀라서 진정이 안 되는
          explanation: 사고 뒤에 다치진 않았어도 가슴이 뛰는 상태예요.
    - id: s-3206-02
      speaker: Walt
      english: The sun was in my eyes, and I braked too late.
      korean: 햇빛에 눈이 부셔서 브레이크를 너무 늦게 밟았어요.
    - id: s-3206-03
      speaker: Jiyoung
      english: Let me take a few photos before we move the cars.
      korean: 차를 옮기기 전에 사진 몇 장 찍을게요.
    - id: s-3206-04
      speaker: Walt
      english: Good idea, and then let's get out of the road.
      korean: 좋은 생각이에요, 그러고 나서 도로 밖으로 빼죠.
    - id: s-3206-05
      speaker: Jiyoung
      english: There's a dent in my bumper, and one light is cracked.
      korean: 범퍼가 찌그러졌고 등 하나에 금이 갔네요.
      notes:
        - phrase: dent
          meaning: 찌그러진 자국
          explanation: 움푹 들어간 건 dent, 긁힌 건 scratch예요.
    - id: s-3206-06
      speaker: Walt
      english: It's only a fender bender, so could I just pay you in cash?
      korean: 가벼운 접촉 사고인데 그냥 현금으로 드리면 안 될까요?
      notes:
        - phrase: fender bender
          meaning: 가벼운 접촉 사고
          explanation: 바퀴 덮개인 fender가 휘는 정도의 사고라는 데서 온 말이에요.
    - id: s-3206-07
      speaker: Jiyoung
      english: I'm sorry, but I'd like to go through insurance.
      korean: 죄송하지만 보험으로 처리하고 싶어요.
      notes:
        - phrase: go through insurance
          meaning: 보험으로 처리하다
          explanation: go through는 어떤 기관이나 절차를 거친다는 뜻이에요.
    - id: s-3206-08
      speaker: Walt
      english: I'm just worried that my rates will go up.
      korean: 보험료가 오를까 봐 걱정돼서요.
    - id: s-3206-09
      speaker: Jiyoung
      english: I understand, but there might be damage that we can't see.
      korean: 이해는 하는데 눈에 안 보이는 손상이 있을 수도 있잖아요.
    - id: s-3206-10
      speaker: Walt
      english: That's true. Do we need to call the police?
      korean: 그건 그렇죠. 경찰을 불러야 할까요?
    - id: s-3206-11
      speaker: Jiyoung
      english: I'll call and ask whether they want us to file a report.
      korean: 전화해서 사고 신고를 해야 하는지 물어볼게요.
    - id: s-3206-12
      speaker: Jiyoung
      english: In the meantime, let's exchange information.
      korean: 그동안 서로 연락처랑 보험 정보를 교환하죠.
      notes:
        - phrase: exchange information
          meaning: 정보를 교환하다
          explanation: 사고 현장에서는 이름, 연락처, 보험 정보를 주고받자는 뜻이에요.
    - id: s-3206-13
      speaker: Walt
      english: Here's my license and my insurance card.
      korean: 여기 제 면허증이랑 보험 카드요.
    - id: s-3206-14
      speaker: Jiyoung
      english: Is this the best number to reach you at?
      korean: 연락은 이 번호로 드리는 게 제일 좋나요?
    - id: s-3206-15
      speaker: Walt
      english: Yes, and please see a doctor if your neck starts hurting.
      korean: 네, 그리고 목이 아프기 시작하면 꼭 병원에 가세요.
    - id: s-3206-16
      speaker: Jiyoung
      english: I will. You'll probably hear from my insurance company tomorrow.
      korean: 그럴게요. 아마 내일 제 보험사에서 연락이 갈 거예요.

- id: d-3207
  level: B1
  topic: Getting Around
  title: Track work on the weekend
  voices: { Worker: male, Celia: female }
  sentences:
    - id: s-3207-00
      speaker: Celia
      english: Why is the platform for the uptown trains blocked off?
      korean: 업타운행 승강장이 왜 막혀 있죠?
      notes:
        - phrase: blocked off
          meaning: 막아 놓은
          explanation: 테이프나 울타리로 못 들어가게 했을 때 써요.
    - id: s-3207-01
      speaker: Worker
      english: There's no uptown service this weekend because of track work.
      korean: 선로 공사 때문에 이번 주말에는 업타운행 운행이 없어요.
      notes:
        - phrase: service
          meaning: 운행
          explanation: 교통 안내에서는 친절이 아니라 차가 다니는 것을 뜻해요.
    - id: s-3207-02
      speaker: Celia
      english: Then how am I supposed to get to the hospital for my shift?
      korean: 그럼 근무하러 병원까지 어떻게 가라는 거예요?
      notes:
        - phrase: how am I supposed to
          meaning: 어떻게 ~하라는 거예요?
          explanation: 방법이 없어 답답한 마음이 드러나는 질문이에요.
    - id: s-3207-03
      speaker: Worker
      english: We're running free buses, but they stop at every station.
      korean: 무료 버스를 운행하는데 역마다 다 서요.
    - id: s-3207-04
      speaker: Celia
      english: I have to be there in half an hour.
      korean: 30분 안에 도착해야 해요.
    - id: s-3207-05
      speaker: Worker
      english: In that case, walk four blocks east and take the green line.
      korean: 그러시면 동쪽으로 네 블록 걸어가서 초록색 노선을 타세요.
    - id: s-3207-06
      speaker: Celia
      english: But I've already paid my fare at this station.
      korean: 그런데 이 역에서 벌써 요금을 냈는데요.
    - id: s-3207-07
      speaker: Worker
      english: Show them this slip, and they'll let you through the gate.
      korean: 이 확인증을 보여 주면 개찰구를 통과시켜 줄 거예요.
    - id: s-3207-08
      speaker: Celia
      english: Will things be back to normal by Monday?
      korean: 월요일에는 정상 운행하나요?
    - id: s-3207-09
      speaker: Worker
      english: Yes, starting with the first train at five.
      korean: 네, 5시 첫차부터요.

- id: d-3208
  level: B1
  topic: Getting Around
  title: One more stop on the ride
  voices: { Omar: male, Driver: female }
  sentences:
    - id: s-3208-00
      speaker: Omar
      english: Would it be all right to make a quick stop at the pharmacy?
      korean: 약국에 잠깐 들러도 괜찮을까요?
      notes:
        - phrase: make a quick stop
          meaning: 잠깐 들르다
          explanation: 가는 도중에 짧게 볼일을 볼 때 써요.
    - id: s-3208-01
      speaker: Driver
      english: Sure, but you'll need to add it in the app first.
      korean: 그럼요, 근데 먼저 앱에서 경유지를 추가하셔야 해요.
    - id: s-3208-02
      speaker: Omar
      english: I just added it. I'll be in and out in two minutes.
      korean: 방금 추가했어요. 2분이면 들어갔다 나와요.
    - id: s-3208-03
      speaker: Driver
      english: If there's nowhere to park, I'll circle the block.
      korean: 세울 데가 없으면 한 바퀴 돌고 있을게요.

- id: d-3209
  level: B1
  topic: Getting Around
  title: Is this the long way?
  voices: { Minjung: female, Driver: male }
  sentences:
    - id: s-3209-00
      speaker: Minjung
      english: Excuse me, aren't we heading away from the convention center?
      korean: 저기요, 지금 컨벤션 센터에서 멀어지고 있지 않나요?
    - id: s-3209-01
      speaker: Driver
      english: For now we are, because I'm trying to avoid the tunnel.
      korean: 지금은 그렇죠, 터널을 피하려는 거거든요.
    - id: s-3209-02
      speaker: Minjung
      english: My map shows that the tunnel is three miles shorter.
      korean: 제 지도에는 터널이 3마일 더 짧다고 나오는데요.
    - id: s-3209-03
      speaker: Driver
      english: It is, but the ball game lets out in five minutes.
      korean: 맞아요, 근데 5분 뒤에 야구 경기가 끝나요.
      notes:
        - phrase: lets out
          meaning: 끝나서 사람들이 나오다
          explanation: 학교나 경기, 공연이 끝날 때 써요.
    - id: s-3209-04
      speaker: Driver
      english: After that, it'll be bumper to bumper for an hour.
      korean: 그 뒤로는 한 시간 동안 꽉 막힐 거예요.
      notes:
        - phrase: bumper to bumper
          meaning: 차가 꽉 막힌
          explanation: 범퍼끼리 닿을 만큼 차가 늘어선 모습이에요.
    - id: s-3209-05
      speaker: Minjung
      english: Oh, I see. I was just a little worried about the fare.
      korean: 그렇군요. 요금이 좀 걱정돼서 그랬어요.
    - id: s-3209-06
      speaker: Driver
      english: This way should be about thirty dollars, but it's up to you.
      korean: 이 길로는 30달러쯤 나올 텐데 손님이 고르셔도 돼요.
    - id: s-3209-07
      speaker: Minjung
      english: You know the city better than I do, so let's stick with this.
      korean: 저보다 시내를 잘 아실 테니 그냥 이 길로 가 주세요.
      notes:
        - phrase: stick with
          meaning: ~을 그대로 하다
          explanation: 바꾸지 않고 지금의 선택을 유지할 때 써요.

- id: d-3210
  level: B1
  topic: Getting Around
  title: Thinking of biking to work
  voices: { Gabe: male, Rina: female }
  sentences:
    - id: s-3210-00
      speaker: Gabe
      english: I've been thinking about biking to work, but the traffic scares me.
      korean: 자전거로 출근할까 생각 중인데 차들이 무서워.
    - id: s-3210-01
      speaker: Rina
      english: I felt the same way until I learned to use the side streets.
      korean: 나도 이면 도로로 다니는 법을 알기 전까지는 그랬어.
      notes:
        - phrase: side streets
          meaning: 이면 도로
          explanation: 큰길에서 갈라진 한적한 길이에요. 건물 사이 좁은 골목은 alley예요.
    - id: s-3210-02
      speaker: Gabe
      english: Doesn't that make the ride a lot longer?
      korean: 그러면 훨씬 오래 걸리지 않아?
    - id: s-3210-03
      speaker: Rina
      english: It's twenty-five minutes door to door, which is faster than the bus.
      korean: 집 문 앞에서 회사 문 앞까지 25분이라 버스보다 빨라.
      notes:
        - phrase: door to door
          meaning: 출발지 문에서 도착지 문까지
          explanation: 걷고 기다리는 시간까지 다 합친 이동 시간을 말해요.
    - id: s-3210-04
      speaker: Gabe
      english: What's the main thing I need to watch out for?
      korean: 제일 조심해야 할 게 뭐야?
    - id: s-3210-05
      speaker: Rina
      english: Parked cars, because people open their doors without looking.
      korean: 주차된 차들, 사람들이 보지도 않고 문을 열거든.
    - id: s-3210-06
      speaker: Gabe
      english: And how do you avoid showing up all sweaty?
      korean: 땀범벅으로 도착하지 않으려면 어떻게 해?
      notes:
        - phrase: avoid showing up
          meaning: (~한 채로) 도착하는 것을 피하다
          explanation: avoid 뒤에는 to부정사가 아니라 ing형이 와요.
    - id: s-3210-07
      speaker: Rina
      english: I ride slowly and keep a clean shirt at my desk.
      korean: 천천히 타고 자리에 깨끗한 셔츠를 하나 둬.
    - id: s-3210-08
      speaker: Rina
      english: Why don't we try the route together on Sunday, when it's quiet?
      korean: 한산한 일요일에 같이 그 길을 가 보는 게 어때?
    - id: s-3210-09
      speaker: Gabe
      english: That would help a lot. I'll pump up my tires tonight.
      korean: 그럼 큰 도움이 되겠다. 오늘 밤에 타이어에 바람 넣어 둘게.

- id: d-3211
  level: B1
  topic: Getting Around
  title: Who goes first at a four-way stop?
  voices: { Hyunjin: male, Paige: female }
  sentences:
    - id: s-3211-00
      speaker: Hyunjin
      english: All four corners have stop signs, so who goes first?
      korean: 네 모퉁이에 다 정지 표지판이 있으면 누가 먼저 가?
    - id: s-3211-01
      speaker: Paige
      english: Whoever stops first has the right of way.
      korean: 먼저 멈춘 사람한테 우선권이 있어.
      notes:
        - phrase: the right of way
          meaning: 통행 우선권
          explanation: 여기서 right는 오른쪽이 아니라 권리예요.
    - id: s-3211-02
      speaker: Hyunjin
      english: That van and I got here at the same time.
      korean: 저 밴이랑 나랑 동시에 도착했는데.
    - id: s-3211-03
      speaker: Paige
      english: Then you yield to him, because he's on your right.
      korean: 그럼 저 차가 네 오른쪽에 있으니까 네가 양보해.
      notes:
        - phrase: yield to
          meaning: ~에게 길을 양보하다
          explanation: 역삼각형 양보 표지판에 적힌 단어가 YIELD예요.
    - id: s-3211-04
      speaker: Hyunjin
      english: Okay, he's gone through, so now it's my turn.
      korean: 좋아, 지나갔으니까 이제 내 차례네.

- id: d-3212
  level: B1
  topic: Getting Around
  title: A toll road with no booths
  voices: { Agent: female, Taesik: male }
  sentences:
    - id: s-3212-00
      speaker: Taesik
      english: I drove on a toll road yesterday, but there was nowhere to pay.
      korean: 어제 유료 도로를 탔는데 돈 내는 데가 없었어요.
      notes:
        - phrase: toll road
          meaning: 유료 도로
          explanation: toll은 통행료이고, 요금소는 tollbooth라고 해요.
    - id: s-3212-01
      speaker: Agent
      english: That's right, we got rid of the booths a few years ago.
      korean: 맞아요, 몇 년 전에 요금소를 없앴어요.
    - id: s-3212-02
      speaker: Agent
      english: A camera reads your plate, and we mail you the bill.
      korean: 카메라가 번호판을 읽으면 저희가 청구서를 우편으로 보내요.
    - id: s-3212-03
      speaker: Taesik
      english: So I'm not going to get a fine?
      korean: 그럼 벌금은 안 나오는 거죠?
      notes:
        - phrase: a fine
          meaning: 벌금
          explanation: "'괜찮은'과 철자는 같지만 명사로는 벌금이에요."
    - id: s-3212-04
      speaker: Agent
      english: Not unless you wait more than thirty days to pay.
      korean: 납부를 30일 넘게 미루시지만 않으면 안 나와요.
      notes:
        - phrase: Not unless
          meaning: ~하지만 않으면 아니다
          explanation: 예외가 되는 경우 하나만 짚어서 답할 때 써요.
    - id: s-3212-05
      speaker: Taesik
      english: The thing is, I just moved, so it might go to my old address.
      korean: 그런데 제가 막 이사해서 예전 주소로 갈지도 몰라요.
    - id: s-3212-06
      speaker: Agent
      english: Then it's safer to pay over the phone right now.
      korean: 그럼 지금 전화로 결제하시는 게 더 안전해요.
    - id: s-3212-07
      speaker: Agent
      english: If you use that road often, a windshield tag makes it cheaper.
      korean: 그 도로를 자주 타시면 앞 유리에 붙이는 태그가 더 저렴하고요.
    - id: s-3212-08
      speaker: Taesik
      english: I'll be using it every day, so please send me one.
      korean: 매일 탈 거니까 하나 보내 주세요.

- id: d-3213
  level: B1
  topic: Getting Around
  title: A backseat driver
  voices: { Irma: female, Stuart: male }
  sentences:
    - id: s-3213-00
      speaker: Stuart
      english: You're a bit close to that car, and the light's about to change.
      korean: 앞차랑 좀 가까워, 그리고 신호 곧 바뀐다.
    - id: s-3213-01
      speaker: Irma
      english: I've been driving for twenty years, so stop being a backseat driver.
      korean: 나 운전 20년 했으니까 옆에서 참견 좀 그만해.
      notes:
        - phrase: backseat driver
          meaning: 운전에 참견하는 사람
          explanation: 조수석에 앉아 있어도 이렇게 불러요.
    - id: s-3213-02
      speaker: Stuart
      english: Fine, I won't say another word until we get there.
      korean: 알았어, 도착할 때까지 한마디도 안 할게.
    - id: s-3213-03
      speaker: Stuart
      english: Not even about the turn you just missed.
      korean: 방금 지나친 갈림길 얘기도 안 할게.

- id: d-3214
  level: B1
  topic: Getting Around
  title: Twelve percent and one charger
  voices: { Elena: female, Jongsu: male, Owner: male-2 }
  sentences:
    - id: s-3214-00
      speaker: Elena
      english: We're down to twelve percent, and the only charger is being used.
      korean: 배터리가 12퍼센트밖에 안 남았는데 하나뿐인 충전기를 누가 쓰고 있어.
      notes:
        - phrase: We're down to
          meaning: ~밖에 안 남았다
          explanation: 점점 줄어서 그만큼만 남았다는 뜻이에요.
    - id: s-3214-01
      speaker: Jongsu
      english: I thought we had enough to make it home.
      korean: 집까지 갈 만큼은 있는 줄 알았는데.
    - id: s-3214-02
      speaker: Elena
      english: We did, but the heater uses up a lot in this weather.
      korean: 있었지, 근데 이런 날씨엔 히터가 전기를 많이 먹어.
      notes:
        - phrase: uses up
          meaning: 써 버리다
          explanation: up이 붙으면 남김없이 소모한다는 느낌이 더해져요.
    - id: s-3214-03
      speaker: Jongsu
      english: How far is it to the next charging station?
      korean: 다음 충전소까지 얼마나 멀어?
    - id: s-3214-04
      speaker: Elena
      english: Thirty miles, and I don't want to risk it.
      korean: 30마일, 그런 모험은 하고 싶지 않아.
      notes:
        - phrase: risk it
          meaning: 위험을 무릅쓰다
          explanation: 될지 안 될지 모르는 일을 운에 맡길 때 써요.
    - id: s-3214-05
      speaker: Jongsu
      english: There's someone sitting in that car, so I'll go ask.
      korean: 저 차에 사람이 앉아 있으니까 내가 가서 물어볼게.
    - id: s-3214-06
      speaker: Jongsu
      english: Excuse me, do you know how much longer you'll be?
      korean: 실례지만 얼마나 더 걸리실지 아세요?
    - id: s-3214-07
      speaker: Owner
      english: About forty minutes, if I charge it all the way.
      korean: 끝까지 충전하면 40분쯤요.
    - id: s-3214-08
      speaker: Jongsu
      english: We're almost empty, and we have to pick up our son by six.
      korean: 저희는 거의 바닥인데 6시까지 아들을 데리러 가야 해서요.
    - id: s-3214-09
      speaker: Owner
      english: Well, I'm at eighty percent, and it slows down after that anyway.
      korean: 음, 저는 80퍼센트고 어차피 그 뒤로는 충전이 느려져요.
    - id: s-3214-10
      speaker: Owner
      english: That's more than enough to get me where I'm going.
      korean: 그 정도면 제 목적지까지 가고도 남아요.
      notes:
        - phrase: more than enough
          meaning: 충분하고도 남는
          explanation: 상대가 미안해하지 않게 넉넉하다고 강조할 때 좋아요.
    - id: s-3214-11
      speaker: Elena
      english: Are you sure? We don't want to rush you.
      korean: 정말 괜찮으세요? 재촉하려던 건 아니에요.
    - id: s-3214-12
      speaker: Owner
      english: Somebody did the same for me last winter.
      korean: 지난겨울에 누가 저한테도 똑같이 해 줬어요.
    - id: s-3214-13
      speaker: Owner
      english: Just so you know, the card reader's broken, so use the app.
      korean: 참고로 카드 단말기가 고장이니까 앱을 쓰세요.
      notes:
        - phrase: Just so you know
          meaning: 참고로 말하면
          explanation: 묻지 않았지만 알아 두면 좋은 정보를 줄 때 써요.
    - id: s-3214-14
      speaker: Elena
      english: That's good to know. Drive safely!
      korean: 좋은 정보네요. 운전 조심하세요!
    - id: s-3214-15
      speaker: Jongsu
      english: How long do we need to stay plugged in?
      korean: 우리 얼마나 꽂아 둬야 해?
    - id: s-3214-16
      speaker: Elena
      english: Fifteen minutes should do it, so we'll still be on time.
      korean: 15분이면 될 테니까 그래도 제시간에 가겠다.

- id: d-3215
  level: B1
  topic: Getting Around
  title: Leave the car here tonight
  voices: { Monica: female, Reggie: male }
  sentences:
    - id: s-3215-00
      speaker: Monica
      english: You're not planning to drive home, are you?
      korean: 설마 운전해서 집에 가려는 건 아니지?
    - id: s-3215-01
      speaker: Reggie
      english: I've only had three beers, and I feel totally fine.
      korean: 맥주 세 잔밖에 안 마셨고 아주 멀쩡해.
    - id: s-3215-02
      speaker: Monica
      english: Feeling fine doesn't mean you're safe to drive.
      korean: 멀쩡한 기분이라고 운전해도 되는 건 아니야.
    - id: s-3215-03
      speaker: Reggie
      english: But I need my car first thing tomorrow morning.
      korean: 근데 내일 아침 일찍부터 차가 필요해.
      notes:
        - phrase: first thing
          meaning: 아침에 제일 먼저
          explanation: 전치사 없이 tomorrow나 in the morning 앞에 붙여요.
    - id: s-3215-04
      speaker: Monica
      english: I'm the designated driver tonight, and I have one seat left.
      korean: 오늘은 내가 운전 담당이고 자리도 하나 남아.
      notes:
        - phrase: designated driver
          meaning: 술 안 마시는 운전 담당
          explanation: 일행 중에서 미리 정한 사람이에요. 돈을 내고 부르는 대리 기사와 달라요.
    - id: s-3215-05
      speaker: Reggie
      english: Isn't my place really out of your way?
      korean: 우리 집은 너무 돌아가는 길 아니야?
      notes:
        - phrase: out of your way
          meaning: 가는 길에서 벗어난
          explanation: 태워 달라기가 미안할 때 자주 써요. 반대는 on your way예요.
    - id: s-3215-06
      speaker: Monica
      english: It's ten minutes, and I'd worry all night otherwise.
      korean: 10분이야, 안 그러면 내가 밤새 걱정할 거고.
    - id: s-3215-07
      speaker: Reggie
      english: You're right. I'll take the bus back here in the morning.
      korean: 네 말이 맞아. 아침에 버스 타고 여기 다시 올게.
    - id: s-3215-08
      speaker: Monica
      english: Go tell the manager you're leaving it, and I'll get our coats.
      korean: 차 두고 간다고 매니저한테 말해, 난 코트 챙길게.

- id: d-3216
  level: B1
  topic: Getting Around
  title: A scooter that stopped by itself
  voices: { Dev: male, Haley: female }
  sentences:
    - id: s-3216-00
      speaker: Dev
      english: This scooter suddenly slowed down, even though the battery's full.
      korean: 배터리가 꽉 차 있는데도 이 킥보드가 갑자기 느려졌어.
      notes:
        - phrase: scooter
          meaning: 킥보드
          explanation: kickboard는 영어로 수영 연습용 판을 뜻해요.
    - id: s-3216-01
      speaker: Haley
      english: They're programmed to stop working once you enter the park.
      korean: 공원에 들어오면 작동을 멈추게 설정돼 있어.
    - id: s-3216-02
      speaker: Dev
      english: And now the app won't let me end my ride here.
      korean: 게다가 앱이 여기서는 반납도 못 하게 해.
    - id: s-3216-03
      speaker: Haley
      english: We'll have to walk it back to the gate, then.
      korean: 그럼 입구까지 도로 끌고 가야겠다.

- id: d-3217
  level: B1
  topic: Getting Around
  title: Getting in during a bus strike
  voices: { Manager: female, Luis: male }
  sentences:
    - id: s-3217-00
      speaker: Luis
      english: Have you heard that the bus drivers might go on strike tomorrow?
      korean: 내일 버스 기사들이 파업할지도 모른다는 얘기 들으셨어요?
      notes:
        - phrase: go on strike
          meaning: 파업에 들어가다
          explanation: 이미 파업 중이라면 be on strike라고 해요.
    - id: s-3217-01
      speaker: Manager
      english: I have. Do you have another way of getting here?
      korean: 들었어요. 여기 올 다른 방법은 있어요?
    - id: s-3217-02
      speaker: Luis
      english: The nearest subway station is a forty-minute walk from my house.
      korean: 제일 가까운 지하철역이 집에서 걸어서 40분이에요.
    - id: s-3217-03
      speaker: Manager
      english: And the trains will be packed with everyone who normally takes the bus.
      korean: 게다가 평소 버스 타던 사람들로 열차가 꽉 차겠죠.
      notes:
        - phrase: packed with
          meaning: ~로 꽉 찬
          explanation: crowded보다 더 빽빽해서 움직이기 힘든 느낌이에요.
    - id: s-3217-04
      speaker: Luis
      english: I tried to book a taxi, but there's nothing before ten.
      korean: 택시를 예약하려고 했는데 10시 전에는 하나도 없어요.
    - id: s-3217-05
      speaker: Manager
      english: Could you get as far as the mall on Route Nine?
      korean: 9번 도로에 있는 쇼핑몰까지는 올 수 있어요?
      notes:
        - phrase: as far as
          meaning: ~까지는
          explanation: 전체 길 중에서 갈 수 있는 지점을 말할 때 써요.
    - id: s-3217-06
      speaker: Luis
      english: Yes, that's only about ten minutes by bike.
      korean: 네, 거긴 자전거로 10분 정도밖에 안 걸려요.
    - id: s-3217-07
      speaker: Manager
      english: I drive past it every morning, so I'll meet you there at eight.
      korean: 제가 매일 아침 거길 지나니까 8시에 거기서 만나요.
    - id: s-3217-08
      speaker: Luis
      english: Great, and I'll text you if they call off the strike.
      korean: 좋아요, 파업이 철회되면 문자 드릴게요.

- id: d-3218
  level: B1
  topic: Getting Around
  title: Blocked in by a delivery van
  voices: { Sandra: female, Courier: male }
  sentences:
    - id: s-3218-00
      speaker: Sandra
      english: Is this your van? You're blocking me in.
      korean: 이 밴 기사님 차예요? 제 차를 막고 있어요.
      notes:
        - phrase: blocking me in
          meaning: 내 차를 못 나가게 막는
          explanation: 차 이야기를 할 때는 my car 대신 me라고 흔히 말해요.
    - id: s-3218-01
      speaker: Courier
      english: Sorry, I had to double-park, but I've only got one more box.
      korean: 죄송해요, 이중 주차를 할 수밖에 없었는데 상자 하나만 남았어요.
    - id: s-3218-02
      speaker: Sandra
      english: I've been waiting for ten minutes, so I need you to move now.
      korean: 10분째 기다렸으니까 지금 빼 주셔야겠어요.
    - id: s-3218-03
      speaker: Courier
      english: You're right, I'll pull forward so you can get out.
      korean: 맞는 말씀이에요, 나가실 수 있게 앞으로 뺄게요.

- id: d-3219
  level: B1
  topic: Getting Around
  title: Failing the road test
  voices: { Examiner: male, Areum: female }
  sentences:
    - id: s-3219-00
      speaker: Examiner
      english: Go ahead and turn off the engine, and we'll go over your results.
      korean: 시동 끄시고 결과를 같이 살펴보죠.
      notes:
        - phrase: go over
          meaning: 하나씩 살펴보다
          explanation: 결과나 서류를 항목별로 짚어 볼 때 써요.
    - id: s-3219-01
      speaker: Areum
      english: I have a feeling it isn't good news.
      korean: 좋은 소식이 아닐 것 같은 예감이 드네요.
    - id: s-3219-02
      speaker: Examiner
      english: You did a lot of things well, but I can't pass you today.
      korean: 잘하신 게 많지만 오늘은 합격을 드릴 수 없습니다.
    - id: s-3219-03
      speaker: Areum
      english: Was it my parallel parking? It took me three tries.
      korean: 평행 주차 때문인가요? 세 번 만에 됐잖아요.
      notes:
        - phrase: parallel parking
          meaning: 평행 주차
          explanation: 길가의 두 차 사이에 대는 주차예요. 동사는 parallel park예요.
    - id: s-3219-04
      speaker: Examiner
      english: No, that only cost you a couple of points.
      korean: 아뇨, 그건 2점 정도만 깎였어요.
    - id: s-3219-05
      speaker: Examiner
      english: You didn't come to a complete stop at two stop signs.
      korean: 정지 표지판 두 곳에서 완전히 멈추지 않으셨어요.
      notes:
        - phrase: come to a complete stop
          meaning: 완전히 멈추다
          explanation: 속도만 줄이고 슬슬 지나가는 건 rolling stop이라고 해요.
    - id: s-3219-06
      speaker: Areum
      english: But I slowed way down, and nobody was coming.
      korean: 속도를 확 줄였고 오는 차도 없었는데요.
    - id: s-3219-07
      speaker: Examiner
      english: The wheels have to stop moving, even if the street is empty.
      korean: 길이 비어 있더라도 바퀴가 멈춰야 합니다.
      notes:
        - phrase: even if
          meaning: 설령 ~하더라도
          explanation: 그 경우에도 결론이 바뀌지 않는다는 뜻이에요.
    - id: s-3219-08
      speaker: Areum
      english: I've been driving for ten years, so this is pretty embarrassing.
      korean: 운전을 10년이나 했는데 꽤 창피하네요.
    - id: s-3219-09
      speaker: Examiner
      english: Experienced drivers often fail because they've picked up bad habits.
      korean: 경력자들이 나쁜 습관이 들어서 떨어지는 경우가 많아요.
      notes:
        - phrase: picked up bad habits
          meaning: 나쁜 습관이 들었다
          explanation: pick up은 배우려 하지 않았는데 몸에 붙었다는 뜻이에요.
    - id: s-3219-10
      speaker: Areum
      english: Is there anything else I should work on?
      korean: 더 연습해야 할 게 있을까요?
    - id: s-3219-11
      speaker: Examiner
      english: Turn your head and check your blind spot before changing lanes.
      korean: 차선을 바꾸기 전에 고개를 돌려 사각지대를 확인하세요.
      notes:
        - phrase: blind spot
          meaning: 사각지대
          explanation: 거울에 안 보이는 곳이에요. 사람이 못 보는 약점에도 써요.
    - id: s-3219-12
      speaker: Areum
      english: I usually just rely on the mirrors.
      korean: 평소엔 그냥 거울에만 의존해요.
    - id: s-3219-13
      speaker: Examiner
      english: A motorcycle can hide there without you ever seeing it.
      korean: 오토바이는 전혀 안 보이는 채로 거기 숨어 있을 수 있어요.
    - id: s-3219-14
      speaker: Areum
      english: How soon can I take the test again?
      korean: 시험은 언제 다시 볼 수 있어요?
    - id: s-3219-15
      speaker: Examiner
      english: In two weeks, and you can sign up inside.
      korean: 2주 뒤에요, 접수는 안에서 하시면 돼요.
    - id: s-3219-16
      speaker: Areum
      english: I'll do that now and practice every day until then.
      korean: 지금 접수하고 그때까지 매일 연습할게요.

- id: d-3220
  level: B1
  topic: Getting Around
  title: The forgotten tap
  voices: { Inspector: female, Jonah: male }
  sentences:
    - id: s-3220-00
      speaker: Inspector
      english: Your card shows that you didn't tap before you boarded.
      korean: 카드 기록을 보니 타기 전에 안 찍으셨네요.
    - id: s-3220-01
      speaker: Jonah
      english: There weren't any gates, so I assumed I'd pay on the train.
      korean: 개찰구가 없어서 열차 안에서 내는 줄 알았어요.
      notes:
        - phrase: I assumed
          meaning: 당연히 ~인 줄 알았다
          explanation: 확인하지 않고 그러려니 짐작했다는 뜻이에요.
    - id: s-3220-02
      speaker: Inspector
      english: You have to use the yellow readers on the platform.
      korean: 승강장에 있는 노란 단말기에 찍으셔야 해요.
    - id: s-3220-03
      speaker: Jonah
      english: I walked right past them without noticing.
      korean: 그런 줄도 모르고 그냥 지나쳤어요.
    - id: s-3220-04
      speaker: Jonah
      english: I wasn't trying to get away with anything, honestly.
      korean: 정말 몰래 공짜로 타려던 건 아니에요.
      notes:
        - phrase: get away with
          meaning: 잘못하고도 그냥 넘어가다
          explanation: 들키거나 벌받지 않고 지나간다는 뜻이에요.
    - id: s-3220-05
      speaker: Inspector
      english: I believe you, but I still have to write you a ticket.
      korean: 믿어요, 그래도 고지서는 발부해야 합니다.
    - id: s-3220-06
      speaker: Jonah
      english: Even though I just put forty dollars on the card?
      korean: 카드에 방금 40달러를 충전했는데도요?
    - id: s-3220-07
      speaker: Inspector
      english: Mention that when you call, because they often reduce a first fine.
      korean: 전화하실 때 그 얘기를 하세요, 첫 벌금은 깎아 주는 경우가 많거든요.
    - id: s-3220-08
      speaker: Jonah
      english: Okay. I'll get off at the next stop and tap my card.
      korean: 알겠어요. 다음 역에 내려서 카드를 찍을게요.

- id: d-3221
  level: B1
  topic: Getting Around
  title: Prices triple after the concert
  voices: { Kira: female, Dongmin: male, Theo: male-2 }
  sentences:
    - id: s-3221-00
      speaker: Kira
      english: A ride home costs seventy dollars right now, which is triple the usual price.
      korean: 지금 집까지 차 부르면 70달러야, 평소의 세 배네.
    - id: s-3221-01
      speaker: Dongmin
      english: That's because twenty thousand people are leaving at once.
      korean: 2만 명이 한꺼번에 나가니까 그렇지.
      notes:
        - phrase: at once
          meaning: 한꺼번에
          explanation: "'즉시'라는 뜻도 있지만 여기서는 '동시에'예요."
    - id: s-3221-02
      speaker: Theo
      english: The line for the subway goes all the way around the building.
      korean: 지하철 줄은 건물을 한 바퀴 빙 돌아.
    - id: s-3221-03
      speaker: Kira
      english: We could wait it out somewhere until the prices come down.
      korean: 요금이 내려갈 때까지 어디서 기다려도 되고.
      notes:
        - phrase: wait it out
          meaning: 끝날 때까지 기다리다
          explanation: 비나 혼잡처럼 시간이 지나면 풀리는 일에 써요.
    - id: s-3221-04
      speaker: Theo
      english: I can't, because I have to be up at six.
      korean: 난 안 돼, 6시에 일어나야 해.
    - id: s-3221-05
      speaker: Dongmin
      english: It's usually much cheaper if you walk a few blocks away.
      korean: 몇 블록만 걸어 나가면 보통 훨씬 싸.
    - id: s-3221-06
      speaker: Kira
      english: Let me move the pickup point to the other side of the bridge.
      korean: 타는 곳을 다리 건너편으로 옮겨 볼게.
    - id: s-3221-07
      speaker: Kira
      english: From there it's twenty-seven, and that's within walking distance.
      korean: 거기서는 27달러고 걸어갈 만한 거리야.
      notes:
        - phrase: within walking distance
          meaning: 걸어갈 만한 거리인
          explanation: 집이나 숙소의 위치를 설명할 때도 자주 써요.
    - id: s-3221-08
      speaker: Theo
      english: Nine dollars each works for me, so let's start walking.
      korean: 한 사람당 9달러면 난 좋아, 걷자.

- id: d-3222
  level: B1
  topic: Getting Around
  title: Fog on the mountain road
  voices: { Nell: female, Ray: male }
  sentences:
    - id: s-3222-00
      speaker: Nell
      english: This fog is so thick that I can barely see the road.
      korean: 안개가 너무 짙어서 길이 거의 안 보여.
      notes:
        - phrase: can barely see
          meaning: 거의 안 보이다
          explanation: barely에 부정의 뜻이 있어서 not을 따로 쓰지 않아요.
    - id: s-3222-01
      speaker: Ray
      english: Turn off your high beams, because they only make it worse.
      korean: 상향등 꺼, 그거 켜면 더 안 보이기만 해.
      notes:
        - phrase: high beams
          meaning: 상향등
          explanation: 하향등은 low beams예요. 보통 복수로 말해요.
    - id: s-3222-02
      speaker: Nell
      english: That's a bit better, but I'm still not comfortable.
      korean: 좀 낫긴 한데 그래도 불안해.
    - id: s-3222-03
      speaker: Ray
      english: There's a rest area in a mile, so let's wait there.
      korean: 1마일 앞에 휴게소가 있으니까 거기서 기다리자.

- id: d-3223
  level: B1
  topic: Getting Around
  title: Old enough to ride the bus alone
  voices: { Mom: female, Ethan: male }
  sentences:
    - id: s-3223-00
      speaker: Ethan
      english: Mom, can I take the bus to practice by myself this week?
      korean: 엄마, 이번 주에는 연습 갈 때 혼자 버스 타도 돼요?
    - id: s-3223-01
      speaker: Mom
      english: Maybe, if you can tell me exactly how you'd get there.
      korean: 어떻게 갈 건지 정확히 말할 수 있으면 생각해 볼게.
    - id: s-3223-02
      speaker: Ethan
      english: I take the fifteen and get off right after the fire station.
      korean: 15번 타고 소방서 지나자마자 내려요.
      notes:
        - phrase: right after
          meaning: ~ 바로 다음에
          explanation: 시간뿐 아니라 길에서 만나는 순서에도 써요.
    - id: s-3223-03
      speaker: Mom
      english: What would you do if you missed your stop?
      korean: 내릴 데를 놓치면 어떻게 할 거야?
      notes:
        - phrase: missed your stop
          meaning: 내릴 곳을 지나쳤다
          explanation: 실제 과거가 아니라 가정이라서 과거형을 썼어요.
    - id: s-3223-04
      speaker: Ethan
      english: I'd get off at the next one and walk back.
      korean: 다음 정류장에 내려서 걸어 돌아갈 거예요.
    - id: s-3223-05
      speaker: Mom
      english: And suppose you got lost and your phone died?
      korean: 길을 잃었는데 휴대폰까지 꺼졌다면?
      notes:
        - phrase: suppose
          meaning: ~라고 해 보자
          explanation: if처럼 상황을 가정해 물을 때 문장 앞에 둬요.
    - id: s-3223-06
      speaker: Ethan
      english: I'd ask the driver for help, and I know your number by heart.
      korean: 기사님께 도와 달라고 할 거고, 엄마 번호도 외우고 있어요.
    - id: s-3223-07
      speaker: Mom
      english: All right, on Tuesday I'll ride along, but you'll be in charge.
      korean: 좋아, 화요일엔 엄마도 같이 타되 네가 앞장서는 거야.
    - id: s-3223-08
      speaker: Mom
      english: If that goes well, you can go alone on Thursday.
      korean: 그게 잘되면 목요일엔 혼자 가도 돼.

- id: d-3224
  level: B1
  topic: Getting Around
  title: Leaving the car with a valet
  voices: { Valet: male, Sohee: female }
  sentences:
    - id: s-3224-00
      speaker: Sohee
      english: I've never used valet parking before. How does it work?
      korean: 발레파킹은 처음인데요. 어떻게 하는 거예요?
      notes:
        - phrase: How does it work
          meaning: 어떤 식으로 하는 거예요?
          explanation: 기계뿐 아니라 처음 쓰는 서비스의 절차를 물을 때도 써요.
    - id: s-3224-01
      speaker: Valet
      english: Just leave the key with me and hold on to this ticket.
      korean: 키는 저한테 맡기시고 이 표만 잘 갖고 계세요.
    - id: s-3224-02
      speaker: Valet
      english: Text the number ten minutes before you're ready to leave.
      korean: 나가시기 10분 전에 그 번호로 문자 주세요.
    - id: s-3224-03
      speaker: Sohee
      english: Got it. Let me just grab my coat from the back seat.
      korean: 알겠어요. 뒷자리에서 코트만 좀 꺼낼게요.

- id: d-3225
  level: B1
  topic: Getting Around
  title: Offering an arm at the crosswalk
  voices: { Jisoo: female, Martin: male }
  sentences:
    - id: s-3225-00
      speaker: Jisoo
      english: Excuse me, would you like any help crossing the street?
      korean: 실례지만 길 건너시는 거 도와드릴까요?
    - id: s-3225-01
      speaker: Martin
      english: Yes, thanks. The signal here usually beeps, but it's silent today.
      korean: 네, 고마워요. 여기 신호기가 원래 소리가 나는데 오늘은 조용하네요.
    - id: s-3225-02
      speaker: Jisoo
      english: I've never guided a blind person before, so tell me what's best.
      korean: 시각 장애인을 안내해 본 적이 없어서요, 어떻게 하는 게 좋은지 알려 주세요.
    - id: s-3225-03
      speaker: Martin
      english: Let me take your elbow, and walk half a step ahead of me.
      korean: 제가 팔꿈치를 잡을 테니 반걸음 앞에서 걸어 주세요.
    - id: s-3225-04
      speaker: Jisoo
      english: Okay, the light's changed, and we're stepping off the curb now.
      korean: 네, 신호가 바뀌었고 이제 턱을 내려가요.
      notes:
        - phrase: the curb
          meaning: 인도와 차도 사이의 턱
          explanation: 길가에 차를 대라고 할 때도 at the curb라고 해요.
    - id: s-3225-05
      speaker: Martin
      english: You can walk at your normal pace.
      korean: 평소 속도로 걸으셔도 돼요.
      notes:
        - phrase: at your normal pace
          meaning: 평소 속도로
          explanation: 걷거나 일하는 빠르기는 pace라고 하고 앞에 at을 써요.
    - id: s-3225-06
      speaker: Jisoo
      english: There's a scooter lying on the sidewalk, so we'll go left.
      korean: 인도에 킥보드가 쓰러져 있어서 왼쪽으로 갈게요.
    - id: s-3225-07
      speaker: Martin
      english: Is the post office directly in front of us now?
      korean: 지금 우체국이 바로 우리 앞에 있나요?
    - id: s-3225-08
      speaker: Jisoo
      english: Yes, the door is about ten steps straight ahead.
      korean: 네, 문은 정면으로 열 걸음쯤 앞이에요.
    - id: s-3225-09
      speaker: Martin
      english: Perfect, I can take it from here.
      korean: 좋아요, 여기서부터는 혼자 갈 수 있어요.
      notes:
        - phrase: take it from here
          meaning: 여기부터는 내가 하다
          explanation: 도움을 받다가 이제 충분하다고 할 때 써요.

- id: d-3226
  level: B1
  topic: Getting Around
  title: Parking at the end of the line
  voices: { Hank: male, Yejin: female }
  sentences:
    - id: s-3226-00
      speaker: Hank
      english: I'm driving into the city tomorrow. Where do you usually park?
      korean: 내일 차로 시내에 들어가는데요. 보통 어디에 주차하세요?
    - id: s-3226-01
      speaker: Yejin
      english: I don't, because the garages charge about forty dollars a day.
      korean: 안 해요, 주차장이 하루에 40달러쯤 받거든요.
    - id: s-3226-02
      speaker: Yejin
      english: You'd be better off using the park and ride in Milton.
      korean: 밀턴에 있는 환승 주차장을 쓰시는 게 나을 거예요.
      notes:
        - phrase: park and ride
          meaning: 환승 주차장
          explanation: 차를 세워 두고 대중교통으로 갈아타는 곳이에요.
    - id: s-3226-03
      speaker: Hank
      english: How often do the trains run from there?
      korean: 거기서 열차가 얼마나 자주 다녀요?
    - id: s-3226-04
      speaker: Yejin
      english: Every eight minutes, and you always get a seat since it's the first stop.
      korean: 8분마다 있고, 출발역이라 늘 앉아서 가요.
    - id: s-3226-05
      speaker: Hank
      english: That sounds almost too good to be true.
      korean: 너무 좋아서 믿기지 않을 정도네요.
      notes:
        - phrase: too good to be true
          meaning: 믿기 어려울 만큼 좋은
          explanation: 뭔가 단점이 있지 않냐는 의심이 살짝 담겨 있어요.
    - id: s-3226-06
      speaker: Yejin
      english: The only downside is that the lot's full by seven thirty.
      korean: 유일한 단점은 7시 반이면 주차장이 꽉 찬다는 거예요.
      notes:
        - phrase: downside
          meaning: 단점
          explanation: 대체로 좋은 것의 아쉬운 면을 말해요. 장점은 upside예요.
    - id: s-3226-07
      speaker: Hank
      english: My appointment isn't until ten, though.
      korean: 제 약속은 10시나 돼야 하는데요.
    - id: s-3226-08
      speaker: Hank
      english: I guess I'll go early and have breakfast downtown.
      korean: 일찍 가서 시내에서 아침을 먹어야겠네요.

- id: d-3227
  level: B1
  topic: Getting Around
  title: A siren from behind
  voices: { Cora: female, Wonho: male }
  sentences:
    - id: s-3227-00
      speaker: Cora
      english: There's an ambulance coming up behind us, so get over to the right.
      korean: 뒤에서 구급차 오니까 오른쪽으로 붙어.
      notes:
        - phrase: get over
          meaning: 옆으로 비키다
          explanation: 운전 중에는 '극복하다'가 아니라 옆 차선으로 옮기라는 뜻이에요.
    - id: s-3227-01
      speaker: Wonho
      english: Is it enough to slow down, or do I have to stop?
      korean: 속도만 줄이면 돼, 아니면 멈춰야 해?
    - id: s-3227-02
      speaker: Cora
      english: Here you have to stop and wait until it's gone by.
      korean: 여기서는 멈춰서 지나갈 때까지 기다려야 해.
    - id: s-3227-03
      speaker: Cora
      english: Check your mirror before you pull out, in case there's another one.
      korean: 또 한 대 올지도 모르니까 출발하기 전에 거울 확인해.

- id: d-3228
  level: B1
  topic: Getting Around
  title: Waiting for a tow truck
  voices: { Operator: male, Denise: female }
  sentences:
    - id: s-3228-00
      speaker: Denise
      english: My car has broken down on the highway, and I need a tow.
      korean: 고속도로에서 차가 고장 나서 견인이 필요해요.
      notes:
        - phrase: broken down
          meaning: 고장 나서 선
          explanation: 차나 큰 기계가 멈췄을 때는 down을 붙여요.
    - id: s-3228-01
      speaker: Operator
      english: First of all, are you somewhere safe right now?
      korean: 우선 지금 안전한 곳에 계신가요?
    - id: s-3228-02
      speaker: Denise
      english: I'm on the shoulder with my hazard lights on.
      korean: 비상등을 켜고 갓길에 있어요.
      notes:
        - phrase: the shoulder
          meaning: 갓길
          explanation: 도로 양옆을 어깨에 빗댄 말이에요. 비상등은 hazard lights예요.
    - id: s-3228-03
      speaker: Operator
      english: Good. Can you tell me which direction you were traveling?
      korean: 잘하셨어요. 어느 방향으로 가고 계셨는지 알려 주시겠어요?
    - id: s-3228-04
      speaker: Denise
      english: Southbound, and I'd just passed the exit for Clayton.
      korean: 남쪽 방향이고 클레이턴 출구를 막 지났어요.
      notes:
        - phrase: Southbound
          meaning: 남쪽 방향의
          explanation: 방위 뒤에 bound를 붙여 도로나 열차의 진행 방향을 말해요.
    - id: s-3228-05
      speaker: Operator
      english: I can have a truck there in about thirty-five minutes.
      korean: 35분쯤이면 견인차를 보내 드릴 수 있어요.
    - id: s-3228-06
      speaker: Denise
      english: The cars are going by so fast that mine is shaking.
      korean: 차들이 너무 빨리 지나가서 제 차가 흔들려요.
    - id: s-3228-07
      speaker: Operator
      english: If it's safe, get out on the passenger side and wait behind the guardrail.
      korean: 안전하면 조수석 쪽으로 내려서 가드레일 뒤에서 기다리세요.
    - id: s-3228-08
      speaker: Denise
      english: Okay, I'm doing that now. Please have the driver call me.
      korean: 네, 지금 그렇게 할게요. 기사님께 전화 달라고 해 주세요.

- id: d-3229
  level: B1
  topic: Getting Around
  title: The bus that vanished from the app
  voices: { Ted: male, Woman: female }
  sentences:
    - id: s-3229-00
      speaker: Ted
      english: The app has been saying two minutes for the last ten minutes.
      korean: 앱에 10분째 2분 남았다고 나오네요.
      notes:
        - phrase: for the last ten minutes
          meaning: 지난 10분 동안
          explanation: 지금까지 이어진 기간이라 현재완료와 잘 어울려요.
    - id: s-3229-01
      speaker: Woman
      english: Mine just jumped to twenty-five, so they must have canceled one.
      korean: 제 건 방금 25분으로 바뀌었으니 한 대가 취소됐나 봐요.
    - id: s-3229-02
      speaker: Ted
      english: If I start walking, it'll show up as soon as I leave.
      korean: 제가 걷기 시작하면 떠나자마자 오겠죠.
    - id: s-3229-03
      speaker: Woman
      english: Then would you mind walking, for the rest of us?
      korean: 그럼 나머지 사람들을 위해 좀 걸어가 주실래요?

- id: d-3230
  level: B1
  topic: Getting Around
  title: Two drivers, one parking space
  voices: { Bernice: female, Cody: male }
  sentences:
    - id: s-3230-00
      speaker: Bernice
      english: Excuse me, I was waiting for that space with my signal on.
      korean: 저기요, 제가 깜빡이 켜고 그 자리 기다리고 있었는데요.
    - id: s-3230-01
      speaker: Cody
      english: Were you? I thought you were dropping someone off.
      korean: 그러셨어요? 누구 내려 주시는 줄 알았어요.
    - id: s-3230-02
      speaker: Bernice
      english: I stayed back so that the other car could get out.
      korean: 앞차가 나갈 수 있게 뒤에 물러나 있었던 거예요.
      notes:
        - phrase: so that
          meaning: ~할 수 있도록
          explanation: 행동의 목적을 말할 때 can이나 could와 자주 함께 써요.
    - id: s-3230-03
      speaker: Cody
      english: To be fair, I've been driving in circles for twenty minutes.
      korean: 저도 할 말은 있는 게, 20분째 빙빙 돌고 있었거든요.
    - id: s-3230-04
      speaker: Bernice
      english: So have I, and my father can't walk very far.
      korean: 저도 그래요, 그리고 저희 아버지가 멀리 못 걸으세요.
      notes:
        - phrase: So have I
          meaning: 저도 그래요
          explanation: 상대가 have로 말했으니 맞장구도 do가 아니라 have로 받아요.
    - id: s-3230-05
      speaker: Cody
      english: Oh, I didn't mean to cut in front of you.
      korean: 아, 새치기하려던 건 아니었어요.
      notes:
        - phrase: cut in front of
          meaning: ~ 앞에 끼어들다
          explanation: 줄을 설 때나 운전할 때 모두 써요.
    - id: s-3230-06
      speaker: Cody
      english: Give me a second to back out, and it's yours.
      korean: 차 뺄 테니 잠깐만 기다렸다가 대세요.
    - id: s-3230-07
      speaker: Bernice
      english: That's good of you. I saw a few spaces up on the roof.
      korean: 고맙네요. 옥상에는 자리가 몇 개 있는 걸 봤어요.
    - id: s-3230-08
      speaker: Cody
      english: I'll head up there, then.
      korean: 그럼 그리로 올라가 볼게요.
