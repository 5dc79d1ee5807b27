- id: d-3100
  level: A2
  topic: Getting Around
  title: An empty subway card
  voices: { Nayeon: female, Worker: male }
  sentences:
    - id: s-3100-00
      speaker: Nayeon
      english: Excuse me, the gate didn't open for me.
      korean: 저기요, 개찰구가 안 열렸어요.
    - id: s-3100-01
      speaker: Worker
      english: You only have forty cents left on your card.
      korean: 카드에 40센트밖에 안 남았네요.
    - id: s-3100-02
      speaker: Nayeon
      english: Where can I add money to it?
      korean: 어디서 충전할 수 있어요?
      notes:
        - phrase: add money
          meaning: (카드를) 충전하다
          explanation: charge a card는 카드로 결제한다는 뜻이라 충전에는 쓰지 않아요.
    - id: s-3100-03
      speaker: Worker
      english: At that machine. How often do you ride?
      korean: 저 기계에서요. 얼마나 자주 타세요?
      notes:
        - phrase: How often
          meaning: 얼마나 자주
          explanation: 버스가 몇 분마다 오는지 물을 때도 이 말로 시작해요.
    - id: s-3100-04
      speaker: Nayeon
      english: Twice a day, and sometimes more on weekends.
      korean: 하루 두 번이요, 주말에는 더 탈 때도 있고요.
      notes:
        - phrase: Twice a day
          meaning: 하루에 두 번
          explanation: 한 번은 once, 세 번부터는 three times처럼 말해요.
    - id: s-3100-05
      speaker: Worker
      english: Then a weekly pass will be cheaper.
      korean: 그럼 일주일 정기권이 더 쌀 거예요.
      notes:
        - phrase: weekly pass
          meaning: 일주일 정기권
          explanation: 기간 동안 마음껏 타는 표가 pass예요. 하루권은 day pass예요.
    - id: s-3100-06
      speaker: Nayeon
      english: Can I use it on the bus, too?
      korean: 버스에서도 쓸 수 있어요?
    - id: s-3100-07
      speaker: Worker
      english: Yes, on everything except the airport bus.
      korean: 네, 공항버스만 빼고 다 돼요.
    - id: s-3100-08
      speaker: Nayeon
      english: Then I'll buy one right now.
      korean: 그럼 지금 바로 하나 살게요.

- id: d-3101
  level: A2
  topic: Getting Around
  title: Stand on the right
  voices: { Woman: female, Hoon: male }
  sentences:
    - id: s-3101-00
      speaker: Woman
      english: Could you stand on the right so I can get by?
      korean: 지나가게 오른쪽으로 서 주시겠어요?
      notes:
        - phrase: get by
          meaning: 지나가다
          explanation: 좁은 곳에서 사람 옆을 빠져나갈 때 써요.
    - id: s-3101-01
      speaker: Hoon
      english: Oh, sorry, I didn't see you there.
      korean: 아, 죄송해요, 계신 줄 몰랐어요.

- id: d-3102
  level: A2
  topic: Getting Around
  title: The train skipped my station
  voices: { Oliver: male, Woman: female }
  sentences:
    - id: s-3102-00
      speaker: Oliver
      english: Wait, why didn't we stop at Spring Street?
      korean: 어, 왜 스프링 스트리트에 안 섰죠?
    - id: s-3102-01
      speaker: Woman
      english: This is an express train.
      korean: 이건 급행이에요.
    - id: s-3102-02
      speaker: Woman
      english: Only the local stops there.
      korean: 거기는 완행만 서요.
      notes:
        - phrase: the local
          meaning: 완행열차
          explanation: 모든 역에 서는 열차예요. 급행은 the express예요.
    - id: s-3102-03
      speaker: Oliver
      english: They looked exactly the same to me.
      korean: 제 눈에는 완전히 똑같아 보였어요.
    - id: s-3102-04
      speaker: Woman
      english: The express has a red sign on the front.
      korean: 급행은 앞에 빨간 표시가 있어요.
    - id: s-3102-05
      speaker: Oliver
      english: So where's the next stop?
      korean: 그럼 다음 역은 어디예요?
    - id: s-3102-06
      speaker: Woman
      english: Across the river, in about ten minutes.
      korean: 강 건너요, 10분쯤 뒤에요.
      notes:
        - phrase: in about ten minutes
          meaning: 10분쯤 뒤에
          explanation: 지금부터 얼마 뒤인지는 after가 아니라 in으로 말해요.
    - id: s-3102-07
      speaker: Oliver
      english: I'm going to be late for my haircut.
      korean: 미용실 예약에 늦겠네요.
      notes:
        - phrase: be late for
          meaning: ~에 늦다
          explanation: 늦는 약속이나 일정 앞에는 for를 써요.
    - id: s-3102-08
      speaker: Woman
      english: Call them from the bridge. Phones work up there.
      korean: 다리 위에서 전화하세요. 거기선 전화가 터져요.

- id: d-3103
  level: A2
  topic: Getting Around
  title: The driver can't find me
  voices: { Driver: male, Sena: female }
  sentences:
    - id: s-3103-00
      speaker: Driver
      english: Hi, this is your driver. I'm outside the mall.
      korean: 안녕하세요, 기사입니다. 쇼핑몰 앞에 와 있어요.
    - id: s-3103-01
      speaker: Sena
      english: I'm outside, too, but I don't see you.
      korean: 저도 밖인데 안 보이시네요.
    - id: s-3103-02
      speaker: Driver
      english: I'm in a silver van with the lights on.
      korean: 라이트 켠 은색 밴이에요.
    - id: s-3103-03
      speaker: Sena
      english: Are you near the bookstore?
      korean: 서점 근처에 계세요?
    - id: s-3103-04
      speaker: Driver
      english: No, I'm across from a gas station.
      korean: 아뇨, 주유소 맞은편이에요.
      notes:
        - phrase: across from
          meaning: ~의 맞은편에
          explanation: 마주 보는 건물을 기준으로 말할 때는 from이 필요해요.
    - id: s-3103-05
      speaker: Sena
      english: Oh, I came out the wrong door.
      korean: 아, 제가 다른 문으로 나왔네요.
    - id: s-3103-06
      speaker: Driver
      english: Stay where you are, and I'll come around.
      korean: 거기 그대로 계세요. 제가 돌아서 갈게요.
      notes:
        - phrase: Stay where you are
          meaning: 그 자리에 계세요
          explanation: 서로 찾다가 엇갈리지 않게 할 때 써요.
    - id: s-3103-07
      speaker: Sena
      english: Thanks. I'm holding a very large lamp.
      korean: 고맙습니다. 아주 큰 스탠드를 들고 있어요.
    - id: s-3103-08
      speaker: Driver
      english: Then I'll open the trunk.
      korean: 그럼 트렁크를 열어 드릴게요.

- id: d-3104
  level: A2
  topic: Getting Around
  title: A violin left on the bus
  voices: { Agent: female, Mateo: male }
  sentences:
    - id: s-3104-00
      speaker: Agent
      english: City Bus, how may I help you?
      korean: 시내버스입니다, 무엇을 도와드릴까요?
    - id: s-3104-01
      speaker: Mateo
      english: I just left my violin on the bus.
      korean: 방금 버스에 바이올린을 두고 내렸어요.
      notes:
        - phrase: left my violin on
          meaning: ~에 바이올린을 두고 내렸다
          explanation: 둔 장소를 함께 말할 때는 보통 forget보다 leave를 써요.
    - id: s-3104-02
      speaker: Agent
      english: Okay. Which bus were you on?
      korean: 네. 몇 번 버스를 타셨어요?
    - id: s-3104-03
      speaker: Mateo
      english: The forty-two, going downtown.
      korean: 시내 방향 42번이요.
      notes:
        - phrase: going downtown
          meaning: 시내로 가는
          explanation: downtown 앞에는 to를 붙이지 않아요.
    - id: s-3104-04
      speaker: Agent
      english: When and where did you get off?
      korean: 언제 어디서 내리셨어요?
    - id: s-3104-05
      speaker: Mateo
      english: At Maple Street, about five minutes ago.
      korean: 메이플 스트리트에서 5분쯤 전에요.
    - id: s-3104-06
      speaker: Agent
      english: Do you remember where you were sitting?
      korean: 어디에 앉으셨는지 기억나세요?
    - id: s-3104-07
      speaker: Mateo
      english: In the last row, by the window.
      korean: 맨 뒷줄 창가요.
    - id: s-3104-08
      speaker: Agent
      english: Please stay on the line while I call the driver.
      korean: 기사님께 연락하는 동안 끊지 말고 기다려 주세요.
      notes:
        - phrase: stay on the line
          meaning: 전화를 끊지 않고 기다리다
          explanation: 여기서 line은 노선이 아니라 전화선이에요.
    - id: s-3104-09
      speaker: Mateo
      english: Please hurry. I have a concert tonight.
      korean: 서둘러 주세요. 오늘 밤에 연주회가 있어요.
    - id: s-3104-10
      speaker: Agent
      english: Good news! A passenger gave it to him.
      korean: 좋은 소식이에요! 승객 한 분이 기사님께 맡겼대요.
    - id: s-3104-11
      speaker: Mateo
      english: Thank goodness! Where should I pick it up?
      korean: 정말 다행이다! 어디로 찾으러 가면 돼요?
      notes:
        - phrase: Thank goodness
          meaning: 정말 다행이다
          explanation: 상대에게 하는 감사가 아니라 안도의 말이에요.
    - id: s-3104-12
      speaker: Agent
      english: The same bus will come back at four twenty.
      korean: 그 버스가 4시 20분에 돌아올 거예요.
    - id: s-3104-13
      speaker: Agent
      english: Wait at the stop on the opposite side.
      korean: 반대편 정류장에서 기다리세요.
      notes:
        - phrase: the opposite side
          meaning: 반대편
          explanation: 길을 사이에 두고 마주 보는 쪽이에요. the other side라고도 해요.
    - id: s-3104-14
      speaker: Mateo
      english: How will the driver know it's me?
      korean: 기사님이 저인 줄 어떻게 아시죠?
    - id: s-3104-15
      speaker: Agent
      english: Just tell him what's on the case.
      korean: 케이스에 뭐가 붙어 있는지만 말씀하세요.
    - id: s-3104-16
      speaker: Mateo
      english: That's easy. My daughter covered it with cat stickers.
      korean: 그건 쉽죠. 딸이 고양이 스티커로 도배해 놨거든요.

- id: d-3105
  level: A2
  topic: Getting Around
  title: Pull the yellow cord
  voices: { Jiwon: female, Man: male }
  sentences:
    - id: s-3105-00
      speaker: Jiwon
      english: How do I tell the driver to stop? There's no button.
      korean: 기사님께 세워 달라고 어떻게 알려요? 벨이 없는데요.
    - id: s-3105-01
      speaker: Man
      english: Pull the cord above the window.
      korean: 창문 위에 있는 줄을 당기세요.
      notes:
        - phrase: Pull the cord
          meaning: 줄을 당기다
          explanation: 미국 버스에는 하차 벨 대신 당기는 줄이 달린 경우가 많아요.
    - id: s-3105-02
      speaker: Jiwon
      english: I thought that was only for emergencies.
      korean: 그건 비상용인 줄 알았어요.
    - id: s-3105-03
      speaker: Man
      english: No, and you need to push the back door, too.
      korean: 아니에요, 그리고 뒷문도 직접 미셔야 해요.

- id: d-3106
  level: A2
  topic: Getting Around
  title: A confusing parking sign
  voices: { Dean: male, Carmen: female }
  sentences:
    - id: s-3106-00
      speaker: Dean
      english: There's a spot! Can we park there?
      korean: 저기 자리 있다! 저기 대도 돼?
      notes:
        - phrase: a spot
          meaning: 주차할 자리
          explanation: 차 한 대 자리는 spot이나 space라고 해요.
    - id: s-3106-01
      speaker: Carmen
      english: Wait, there are four different signs.
      korean: 잠깐, 표지판이 네 개나 있어.
    - id: s-3106-02
      speaker: Carmen
      english: The first one says no parking on Tuesday mornings.
      korean: 첫 번째는 화요일 오전 주차 금지래.
    - id: s-3106-03
      speaker: Dean
      english: That's fine. Today's Wednesday.
      korean: 괜찮아. 오늘 수요일이야.
    - id: s-3106-04
      speaker: Carmen
      english: The next one says two hours only, until six.
      korean: 다음 건 6시까지는 두 시간만 된대.
    - id: s-3106-05
      speaker: Dean
      english: It's already five, so we're okay.
      korean: 벌써 5시니까 괜찮네.
    - id: s-3106-06
      speaker: Carmen
      english: And the last two say it's for taxis.
      korean: 그리고 나머지 둘은 택시 전용이래.
    - id: s-3106-07
      speaker: Dean
      english: So that's why it was empty.
      korean: 그래서 비어 있었구나.
      notes:
        - phrase: that's why
          meaning: 그래서 ~구나
          explanation: 뒤에 결과가 와요. 이유를 붙일 때는 that's because예요.
    - id: s-3106-08
      speaker: Carmen
      english: Let's go around the block one more time.
      korean: 한 바퀴만 더 돌자.
      notes:
        - phrase: around the block
          meaning: 블록을 한 바퀴 돌아
          explanation: 주차 자리를 찾거나 동네를 산책할 때 자주 써요.

- id: d-3107
  level: A2
  topic: Getting Around
  title: A flat tire on the bike path
  voices: { Amir: male, Cyclist: female }
  sentences:
    - id: s-3107-00
      speaker: Cyclist
      english: Do you need a hand with that bike?
      korean: 자전거 좀 도와드릴까요?
      notes:
        - phrase: need a hand
          meaning: 도움이 필요하다
          explanation: hand는 일손이에요. 도와 달라고 할 때는 give me a hand라고 해요.
    - id: s-3107-01
      speaker: Amir
      english: Yes, please. I think I have a flat tire.
      korean: 네, 부탁드려요. 펑크가 난 것 같아요.
      notes:
        - phrase: flat tire
          meaning: 펑크 난 타이어
          explanation: "'펑크'는 통하지 않아요. 납작해졌다는 뜻의 flat을 써요."
    - id: s-3107-02
      speaker: Cyclist
      english: You rode over a piece of glass.
      korean: 유리 조각을 밟고 지나가셨네요.
    - id: s-3107-03
      speaker: Amir
      english: Can I still ride it home?
      korean: 그래도 집까지 타고 갈 수 있을까요?
    - id: s-3107-04
      speaker: Cyclist
      english: No, you'll damage the wheel.
      korean: 안 돼요, 휠이 망가져요.
    - id: s-3107-05
      speaker: Amir
      english: But I live five miles from here.
      korean: 근데 집이 여기서 5마일이에요.
    - id: s-3107-06
      speaker: Cyclist
      english: You can put it on the front of the bus.
      korean: 버스 앞에 실으시면 돼요.
    - id: s-3107-07
      speaker: Amir
      english: Really? Does that cost extra?
      korean: 정말요? 돈을 더 내나요?
      notes:
        - phrase: cost extra
          meaning: 돈이 더 들다
          explanation: 기본요금 말고 추가 요금이 있는지 물을 때 써요.
    - id: s-3107-08
      speaker: Cyclist
      english: No, and the driver will show you how.
      korean: 아뇨, 방법은 기사님이 알려 주실 거예요.

- id: d-3108
  level: A2
  topic: Getting Around
  title: A rest stop on the long bus ride
  voices: { Driver: female, Kyung: male }
  sentences:
    - id: s-3108-00
      speaker: Driver
      english: We'll stop here for twenty minutes, everyone.
      korean: 여러분, 여기서 20분 동안 정차하겠습니다.
    - id: s-3108-01
      speaker: Kyung
      english: Sorry, I was asleep. Is this Richmond?
      korean: 죄송해요, 자고 있었어요. 여기가 리치먼드인가요?
    - id: s-3108-02
      speaker: Driver
      english: No, it's just a rest stop.
      korean: 아뇨, 그냥 휴게소예요.
      notes:
        - phrase: rest stop
          meaning: 휴게소
          explanation: 미국의 휴게소에는 화장실과 자판기만 있는 곳도 많아요.
    - id: s-3108-03
      speaker: Driver
      english: We're about halfway there.
      korean: 절반쯤 왔어요.
      notes:
        - phrase: halfway there
          meaning: 절반쯤 온
          explanation: 길뿐 아니라 하던 일이 반쯤 됐을 때도 써요.
    - id: s-3108-04
      speaker: Kyung
      english: Can I get off and stretch my legs?
      korean: 내려서 다리 좀 풀어도 될까요?
      notes:
        - phrase: stretch my legs
          meaning: 다리를 풀다
          explanation: 스트레칭보다는 오래 앉아 있다가 잠깐 걷는 걸 말해요.
    - id: s-3108-05
      speaker: Driver
      english: Sure, but take your ticket with you.
      korean: 그럼요, 근데 표는 갖고 내리세요.
    - id: s-3108-06
      speaker: Kyung
      english: Is it safe to leave my bag on the seat?
      korean: 가방은 자리에 둬도 안전한가요?
    - id: s-3108-07
      speaker: Driver
      english: Yes, I'm going to lock the door.
      korean: 네, 문을 잠글 거예요.
    - id: s-3108-08
      speaker: Kyung
      english: What time should I be back?
      korean: 몇 시까지 돌아와야 해요?
    - id: s-3108-09
      speaker: Driver
      english: By three ten, and I can't wait for anyone.
      korean: 3시 10분까지요. 그리고 아무도 기다려 드릴 수 없어요.
      notes:
        - phrase: By three ten
          meaning: 3시 10분까지
          explanation: 늦어도 그때까지라는 기한은 until이 아니라 by로 말해요.
    - id: s-3108-10
      speaker: Kyung
      english: There are five white buses out there.
      korean: 밖에 흰 버스가 다섯 대나 있네요.
    - id: s-3108-11
      speaker: Kyung
      english: How will I find this one again?
      korean: 이 버스를 어떻게 다시 찾죠?
    - id: s-3108-12
      speaker: Driver
      english: Take a picture of the number on the door.
      korean: 문에 있는 번호를 사진으로 찍어 두세요.
    - id: s-3108-13
      speaker: Kyung
      english: Good idea. Are we going to arrive on time?
      korean: 좋은 생각이네요. 제시간에 도착할까요?
      notes:
        - phrase: on time
          meaning: 제시간에
          explanation: 시간표대로라는 뜻이에요. in time은 '늦지 않게'예요.
    - id: s-3108-14
      speaker: Driver
      english: Probably about half an hour late.
      korean: 아마 30분쯤 늦을 거예요.
    - id: s-3108-15
      speaker: Driver
      english: There was an accident near the bridge.
      korean: 다리 근처에서 사고가 있었거든요.
    - id: s-3108-16
      speaker: Kyung
      english: Then I'll tell my friend to come later.
      korean: 그럼 친구한테 더 늦게 나오라고 해야겠어요.

- id: d-3109
  level: A2
  topic: Getting Around
  title: A backpack on a crowded train
  voices: { Woman: female, Troy: male }
  sentences:
    - id: s-3109-00
      speaker: Woman
      english: Would you mind taking off your backpack?
      korean: 배낭 좀 벗어 주시겠어요?
      notes:
        - phrase: Would you mind
          meaning: ~해 주시겠어요?
          explanation: 뒤에 ing형이 와요. 들어줄 때는 Not at all처럼 부정으로 답해요.
    - id: s-3109-01
      speaker: Troy
      english: Not at all. Did it hit you?
      korean: 그럼요. 부딪혔나요?
    - id: s-3109-02
      speaker: Woman
      english: Only every time the train stopped.
      korean: 열차가 설 때마다요.
    - id: s-3109-03
      speaker: Troy
      english: I'm so sorry. I'll put it between my feet.
      korean: 정말 죄송해요. 발 사이에 둘게요.

- id: d-3110
  level: A2
  topic: Getting Around
  title: We missed the last train
  voices: { Hana: female, Victor: male, Guard: male-2 }
  sentences:
    - id: s-3110-00
      speaker: Guard
      english: Sorry, folks, the station is closing.
      korean: 죄송하지만 역 문 닫습니다.
    - id: s-3110-01
      speaker: Hana
      english: But the last train is at twelve thirty.
      korean: 막차가 12시 30분이잖아요.
    - id: s-3110-02
      speaker: Guard
      english: That's on weekends. You missed it by three minutes.
      korean: 그건 주말이고요. 3분 차이로 놓치셨어요.
      notes:
        - phrase: by three minutes
          meaning: 3분 차이로
          explanation: 차이가 얼마인지는 by로 나타내요.
    - id: s-3110-03
      speaker: Victor
      english: I knew we didn't have time for dessert.
      korean: 디저트 먹을 시간 없을 줄 알았어.
    - id: s-3110-04
      speaker: Hana
      english: Is there any other way to get to Fairview?
      korean: 페어뷰까지 가는 다른 방법이 있나요?
      notes:
        - phrase: any other way
          meaning: 다른 방법
          explanation: 원래 계획이 막혔을 때 대안을 묻는 말이에요.
    - id: s-3110-05
      speaker: Guard
      english: There's a night bus, but it takes an hour.
      korean: 심야 버스가 있는데 한 시간 걸려요.
    - id: s-3110-06
      speaker: Victor
      english: A taxi will be about forty dollars.
      korean: 택시는 40달러쯤 나올 거야.
    - id: s-3110-07
      speaker: Hana
      english: Let's share one and split the fare.
      korean: 같이 타고 요금을 나눠 내자.
      notes:
        - phrase: split the fare
          meaning: 요금을 나눠 내다
          explanation: 교통 요금은 fee가 아니라 fare예요.
    - id: s-3110-08
      speaker: Guard
      english: You'll find taxis at the top of those stairs.
      korean: 저 계단 올라가시면 택시 있어요.

- id: d-3111
  level: A2
  topic: Getting Around
  title: Picking up a rental car
  voices: { Agent: male, Eunha: female }
  sentences:
    - id: s-3111-00
      speaker: Eunha
      english: Hi, I reserved a small car for three days.
      korean: 안녕하세요, 소형차를 사흘 예약했어요.
    - id: s-3111-01
      speaker: Agent
      english: May I see your driver's license?
      korean: 운전면허증 좀 보여 주시겠어요?
      notes:
        - phrase: driver's license
          meaning: 운전면허증
          explanation: 미국에서는 신분증으로도 가장 흔히 써요.
    - id: s-3111-02
      speaker: Eunha
      english: Here's my Korean one and my international one.
      korean: 여기 한국 면허증이랑 국제 면허증이요.
    - id: s-3111-03
      speaker: Agent
      english: Thanks. We're out of small cars today.
      korean: 감사합니다. 오늘 소형차가 다 나갔어요.
      notes:
        - phrase: We're out of
          meaning: ~이 다 떨어졌어요
          explanation: 재고나 물건이 바닥났을 때 써요.
    - id: s-3111-04
      speaker: Agent
      english: I can give you a truck for the same price.
      korean: 같은 가격에 트럭을 드릴 수 있어요.
    - id: s-3111-05
      speaker: Eunha
      english: I don't think I can park a truck.
      korean: 트럭은 주차를 못 할 것 같아요.
    - id: s-3111-06
      speaker: Agent
      english: Or you can wait twenty minutes for a smaller one.
      korean: 아니면 20분 기다리시면 더 작은 차가 나와요.
    - id: s-3111-07
      speaker: Agent
      english: They're washing it right now.
      korean: 지금 세차 중이거든요.
    - id: s-3111-08
      speaker: Eunha
      english: I'll wait. Can my husband drive it, too?
      korean: 기다릴게요. 남편도 운전해도 되나요?
    - id: s-3111-09
      speaker: Agent
      english: Yes, but I need to see his license.
      korean: 네, 근데 남편분 면허증을 봐야 해요.
    - id: s-3111-10
      speaker: Eunha
      english: He's on his way. What kind of gas does it take?
      korean: 오는 중이에요. 기름은 어떤 걸 넣어요?
    - id: s-3111-11
      speaker: Agent
      english: Regular. Please fill it up before you return it.
      korean: 일반 휘발유요. 반납 전에 가득 채워 주세요.
      notes:
        - phrase: fill it up
          meaning: 기름을 가득 채우다
          explanation: 세 단어를 '필리럽'처럼 이어서 말해요.
    - id: s-3111-12
      speaker: Eunha
      english: What happens if I forget?
      korean: 깜빡하면 어떻게 돼요?
    - id: s-3111-13
      speaker: Agent
      english: We'll do it, but it's twice as expensive.
      korean: 저희가 채우는데 두 배로 비싸요.
      notes:
        - phrase: twice as expensive
          meaning: 두 배 비싼
          explanation: 몇 배인지는 as 앞에 놓아요.
    - id: s-3111-14
      speaker: Eunha
      english: Can I drop it off late on Sunday?
      korean: 일요일 늦게 반납해도 되나요?
      notes:
        - phrase: drop it off
          meaning: 갖다 놓다, 반납하다
          explanation: 차를 받는 pick up과 짝을 이루는 말이에요.
    - id: s-3111-15
      speaker: Agent
      english: Sure, just put the key in the box outside.
      korean: 그럼요, 키만 바깥 함에 넣어 주세요.
    - id: s-3111-16
      speaker: Eunha
      english: Great. I'll wait over there until it's ready.
      korean: 좋아요. 준비될 때까지 저기서 기다릴게요.

- id: d-3112
  level: A2
  topic: Getting Around
  title: A taxi that only takes cash
  voices: { Driver: female, Simon: male }
  sentences:
    - id: s-3112-00
      speaker: Driver
      english: That'll be twenty-three fifty.
      korean: 23달러 50센트입니다.
      notes:
        - phrase: twenty-three fifty
          meaning: 23달러 50센트
          explanation: 가격은 dollars와 cents를 빼고 숫자만 말할 때가 많아요.
    - id: s-3112-01
      speaker: Simon
      english: Can I pay by card?
      korean: 카드로 내도 돼요?
    - id: s-3112-02
      speaker: Driver
      english: Sorry, my machine stopped working this morning.
      korean: 죄송해요, 오늘 아침에 단말기가 고장 났어요.
    - id: s-3112-03
      speaker: Simon
      english: Oh, you didn't tell me that.
      korean: 어, 그런 말씀 안 하셨잖아요.
    - id: s-3112-04
      speaker: Simon
      english: I only have ten dollars in cash.
      korean: 현금은 10달러밖에 없어요.
      notes:
        - phrase: in cash
          meaning: 현금으로
          explanation: 카드는 by card, 현금은 보통 in cash라고 해요.
    - id: s-3112-05
      speaker: Driver
      english: You're right, that's my fault.
      korean: 맞아요, 제 잘못이에요.
      notes:
        - phrase: that's my fault
          meaning: 제 잘못이에요
          explanation: 책임을 인정하는 말이에요. 친한 사이에서는 my bad라고도 해요.
    - id: s-3112-06
      speaker: Driver
      english: There's a bank just around the corner.
      korean: 모퉁이만 돌면 은행이 있어요.
      notes:
        - phrase: just around the corner
          meaning: 모퉁이만 돌면
          explanation: 아주 가깝다는 뜻으로, 다가오는 날짜에도 써요.
    - id: s-3112-07
      speaker: Simon
      english: Okay, but could you turn off the meter first?
      korean: 네, 근데 미터기부터 꺼 주실래요?
    - id: s-3112-08
      speaker: Driver
      english: It's already off, and let's just say twenty.
      korean: 벌써 껐어요, 그리고 20달러만 받을게요.

- id: d-3113
  level: A2
  topic: Getting Around
  title: A free transfer
  voices: { Dalia: female, Driver: male }
  sentences:
    - id: s-3113-00
      speaker: Dalia
      english: I need to change to the number six. Do I pay twice?
      korean: 6번으로 갈아타야 하는데요. 요금을 두 번 내나요?
    - id: s-3113-01
      speaker: Driver
      english: No, take this transfer. It's good for two hours.
      korean: 아뇨, 이 환승권 받으세요. 두 시간 동안 쓸 수 있어요.
      notes:
        - phrase: good for two hours
          meaning: 두 시간 동안 유효한
          explanation: 표나 쿠폰에 쓰는 good은 '쓸 수 있는'이라는 뜻이에요.
    - id: s-3113-02
      speaker: Dalia
      english: So I can get a sandwich between buses.
      korean: 그럼 갈아타는 사이에 샌드위치 사 먹어도 되겠네요.

- id: d-3114
  level: A2
  topic: Getting Around
  title: The bus stop has moved
  voices: { Worker: male, Miyoung: female }
  sentences:
    - id: s-3114-00
      speaker: Worker
      english: Ma'am, the bus doesn't stop here this week.
      korean: 저기요, 이번 주에는 버스가 여기 안 서요.
    - id: s-3114-01
      speaker: Miyoung
      english: Is that why two of them drove right past me?
      korean: 그래서 두 대나 그냥 지나간 거예요?
    - id: s-3114-02
      speaker: Worker
      english: Yes, we're fixing the sidewalk.
      korean: 네, 인도 공사 중이거든요.
      notes:
        - phrase: sidewalk
          meaning: 인도
          explanation: 미국에서 쓰는 말이에요. 횡단보도는 crosswalk예요.
    - id: s-3114-03
      speaker: Miyoung
      english: Why isn't there a notice anywhere?
      korean: 왜 안내문이 아무 데도 없죠?
    - id: s-3114-04
      speaker: Worker
      english: There was one, but the wind blew it away.
      korean: 있었는데 바람에 날아갔어요.
    - id: s-3114-05
      speaker: Miyoung
      english: So where can I catch the bus?
      korean: 그럼 버스는 어디서 타요?
      notes:
        - phrase: catch the bus
          meaning: 버스를 잡아타다
          explanation: 시간과 장소에 맞춰 탄다는 느낌이에요. 놓치는 건 miss예요.
    - id: s-3114-06
      speaker: Worker
      english: One block down, in front of the drugstore.
      korean: 한 블록 더 가서 약국 앞에서요.
      notes:
        - phrase: One block down
          meaning: 한 블록 더 가서
          explanation: 이 down은 내리막이 아니라 길을 따라 더 간다는 뜻이에요.
    - id: s-3114-07
      speaker: Miyoung
      english: I'll tell that man on the bench, too.
      korean: 벤치에 계신 저분한테도 알려 드려야겠어요.
    - id: s-3114-08
      speaker: Worker
      english: Oh, that's my boss. He's just resting.
      korean: 아, 저희 반장님이에요. 그냥 쉬시는 거예요.

- id: d-3115
  level: A2
  topic: Getting Around
  title: The gas light is on
  voices: { Leah: female, Dustin: male }
  sentences:
    - id: s-3115-00
      speaker: Leah
      english: When did that orange light come on?
      korean: 저 주황색 불 언제 들어왔어?
    - id: s-3115-01
      speaker: Dustin
      english: Yesterday, but don't worry.
      korean: 어제, 근데 걱정 마.
    - id: s-3115-02
      speaker: Leah
      english: We're going to run out of gas!
      korean: 기름 떨어지겠어!
      notes:
        - phrase: run out of gas
          meaning: 기름이 떨어지다
          explanation: 차에 넣는 기름은 gas예요. oil은 엔진 오일로 알아들어요.
    - id: s-3115-03
      speaker: Dustin
      english: I know this car. It can go thirty more miles.
      korean: 이 차는 내가 알아. 30마일은 더 가.
    - id: s-3115-04
      speaker: Leah
      english: There's a gas station at the next exit.
      korean: 다음 출구에 주유소가 있어.
    - id: s-3115-05
      speaker: Dustin
      english: That one's too expensive. There's a cheaper one later.
      korean: 거긴 너무 비싸. 더 가면 싼 데 있어.
    - id: s-3115-06
      speaker: Leah
      english: Fine, but if we stop, you're pushing.
      korean: 좋아, 대신 차 서면 네가 밀어.
    - id: s-3115-07
      speaker: Dustin
      english: Is the road ahead flat?
      korean: 앞쪽 길이 평지인가?
    - id: s-3115-08
      speaker: Leah
      english: No, it's uphill all the way.
      korean: 아니, 내내 오르막이야.
      notes:
        - phrase: uphill
          meaning: 오르막인
          explanation: 내리막은 downhill이에요.
    - id: s-3115-09
      speaker: Dustin
      english: Okay, I'm taking the exit.
      korean: 알았어, 출구로 나갈게.

- id: d-3116
  level: A2
  topic: Getting Around
  title: A little carsick
  voices: { Yumi: female, Driver: male }
  sentences:
    - id: s-3116-00
      speaker: Yumi
      english: Could you slow down a bit? I'm getting carsick.
      korean: 조금만 천천히 가 주실래요? 멀미가 나서요.
      notes:
        - phrase: carsick
          meaning: 차멀미가 나는
          explanation: 탈것 뒤에 sick을 붙여요. 뱃멀미는 seasick이에요.
    - id: s-3116-01
      speaker: Driver
      english: Of course. Do you want me to pull over?
      korean: 그럼요. 차를 세워 드릴까요?
      notes:
        - phrase: pull over
          meaning: 길가에 차를 대다
          explanation: 달리던 차를 길옆으로 빼서 세울 때 써요.
    - id: s-3116-02
      speaker: Yumi
      english: No, I'll just roll down the window.
      korean: 아뇨, 창문만 좀 내릴게요.
      notes:
        - phrase: roll down
          meaning: (차창을) 내리다
          explanation: 손잡이를 돌리던 시절의 말인데 버튼식 창문에도 그대로 써요.
    - id: s-3116-03
      speaker: Driver
      english: The road gets straighter after this hill.
      korean: 이 고개만 넘으면 길이 곧아져요.

- id: d-3117
  level: A2
  topic: Getting Around
  title: Two answers to one question
  voices: { Sujin: female, Frank: male, Lou: male-2 }
  sentences:
    - id: s-3117-00
      speaker: Sujin
      english: Excuse me, what's the best way to the stadium?
      korean: 실례지만 경기장까지 어떻게 가는 게 제일 좋아요?
      notes:
        - phrase: the best way to
          meaning: ~에 가는 제일 좋은 방법
          explanation: 길뿐 아니라 교통수단까지 추천받고 싶을 때 써요.
    - id: s-3117-01
      speaker: Frank
      english: Take the number three bus. It goes right there.
      korean: 3번 버스 타요. 바로 거기까지 가요.
    - id: s-3117-02
      speaker: Lou
      english: Don't listen to him. The subway is much faster.
      korean: 이 친구 말 듣지 마요. 지하철이 훨씬 빨라요.
    - id: s-3117-03
      speaker: Frank
      english: But she'll have to change trains twice.
      korean: 근데 두 번이나 갈아타야 하잖아.
      notes:
        - phrase: change trains
          meaning: 열차를 갈아타다
          explanation: 일상 대화에서는 transfer만큼 자주 써요. trains는 복수예요.
    - id: s-3117-04
      speaker: Lou
      english: That's better than sitting in traffic.
      korean: 길 막혀서 앉아 있는 것보단 낫지.
      notes:
        - phrase: sitting in traffic
          meaning: 막힌 길에 갇혀 있는
          explanation: 차가 밀려 꼼짝 못 하는 상태를 sit으로 표현해요.
    - id: s-3117-05
      speaker: Sujin
      english: Is it too far to walk?
      korean: 걸어가기엔 너무 먼가요?
      notes:
        - phrase: too far to walk
          meaning: 걷기엔 너무 먼
          explanation: too와 to를 함께 쓰면 '너무 ~해서 못 한다'는 뜻이에요.
    - id: s-3117-06
      speaker: Frank
      english: Through the park? It's about fifteen minutes.
      korean: 공원을 가로질러서요? 15분쯤이죠.
    - id: s-3117-07
      speaker: Sujin
      english: And how long does the subway take?
      korean: 지하철은 얼마나 걸리는데요?
    - id: s-3117-08
      speaker: Lou
      english: Well, about twenty-five.
      korean: 음, 25분쯤이요.
    - id: s-3117-09
      speaker: Sujin
      english: I think I'll walk, but thank you both.
      korean: 걸어갈게요, 그래도 두 분 다 고맙습니다.

- id: d-3118
  level: A2
  topic: Getting Around
  title: The quiet car
  voices: { Conductor: female, Brian: male }
  sentences:
    - id: s-3118-00
      speaker: Conductor
      english: Sir, I'm sorry, but this is the quiet car.
      korean: 손님, 죄송하지만 여긴 정숙 칸입니다.
      notes:
        - phrase: quiet car
          meaning: 정숙 칸
          explanation: 기차의 한 칸도 car라고 해요. 이 칸에서는 통화가 금지예요.
    - id: s-3118-01
      speaker: Brian
      english: Oh, is that why everyone's looking at me?
      korean: 아, 그래서 다들 저를 쳐다보는 거예요?
    - id: s-3118-02
      speaker: Conductor
      english: Yes. You can finish your call in the next one.
      korean: 네. 통화는 다음 칸에서 마저 하시면 돼요.
    - id: s-3118-03
      speaker: Brian
      english: Mom, I'll call you back in a minute.
      korean: 엄마, 금방 다시 전화할게요.
      notes:
        - phrase: call you back
          meaning: 다시 전화하다
          explanation: 받을 사람은 call과 back 사이에 넣어요.

- id: d-3119
  level: A2
  topic: Getting Around
  title: A lost parking ticket
  voices: { Attendant: male, Gloria: female }
  sentences:
    - id: s-3119-00
      speaker: Gloria
      english: Hello? I'm at the exit, and I can't find my ticket.
      korean: 여보세요? 출구인데 주차권을 못 찾겠어요.
    - id: s-3119-01
      speaker: Attendant
      english: Without it, you have to pay for the whole day.
      korean: 주차권이 없으면 하루치를 내셔야 해요.
    - id: s-3119-02
      speaker: Gloria
      english: But I was only here for an hour.
      korean: 한 시간밖에 안 있었는데요.
    - id: s-3119-03
      speaker: Attendant
      english: Did you look between the seats?
      korean: 좌석 사이는 보셨어요?
    - id: s-3119-04
      speaker: Gloria
      english: Yes, and now there are three cars behind me.
      korean: 네, 그리고 이제 뒤에 차가 세 대예요.
    - id: s-3119-05
      speaker: Attendant
      english: What's your license plate number? I'll check the camera.
      korean: 차량 번호가 어떻게 되세요? 카메라를 확인해 볼게요.
      notes:
        - phrase: license plate number
          meaning: 차량 번호
          explanation: 미국에서 번호판은 license plate라고 해요.
    - id: s-3119-06
      speaker: Gloria
      english: It ends in five two eight.
      korean: 528로 끝나요.
      notes:
        - phrase: ends in
          meaning: ~로 끝나다
          explanation: 차량이나 카드 번호의 끝자리를 말할 때 써요.
    - id: s-3119-07
      speaker: Attendant
      english: You came in at two, so that's four dollars.
      korean: 2시에 들어오셨으니까 4달러예요.
    - id: s-3119-08
      speaker: Gloria
      english: That's much better. I'll pay by card.
      korean: 훨씬 낫네요. 카드로 낼게요.

- id: d-3120
  level: A2
  topic: Getting Around
  title: Directions to a country house
  voices: { Aunt: female, Jun: male }
  sentences:
    - id: s-3120-00
      speaker: Jun
      english: Aunt May, I'm leaving now. What's your address?
      korean: 메이 이모, 저 지금 출발해요. 주소가 어떻게 돼요?
    - id: s-3120-01
      speaker: Aunt
      english: Your phone won't work out here, so write this down.
      korean: 여기선 휴대폰이 안 터지니까 받아 적어.
    - id: s-3120-02
      speaker: Jun
      english: Okay, I have a pen.
      korean: 네, 펜 있어요.
    - id: s-3120-03
      speaker: Aunt
      english: Take the highway north and get off at exit twelve.
      korean: 고속도로 타고 북쪽으로 오다가 12번 출구로 나와.
      notes:
        - phrase: get off at exit twelve
          meaning: 12번 출구로 나가다
          explanation: 고속도로에 들어가는 건 get on, 빠져나오는 건 get off예요.
    - id: s-3120-04
      speaker: Aunt
      english: Then make a right at the first light.
      korean: 그리고 첫 번째 신호등에서 우회전해.
      notes:
        - phrase: make a right
          meaning: 우회전하다
          explanation: turn right와 같은 뜻으로 미국에서 아주 흔히 써요.
    - id: s-3120-05
      speaker: Jun
      english: Exit twelve, then right. What's next?
      korean: 12번 출구, 그리고 우회전. 그다음은요?
    - id: s-3120-06
      speaker: Aunt
      english: Keep driving until you see a red farmhouse.
      korean: 빨간 농가가 보일 때까지 계속 와.
      notes:
        - phrase: until you see
          meaning: ~이 보일 때까지
          explanation: 앞으로의 일이어도 until 뒤에는 현재형을 써요.
    - id: s-3120-07
      speaker: Jun
      english: Is that your house?
      korean: 그게 이모 집이에요?
    - id: s-3120-08
      speaker: Aunt
      english: No. Turn left where the old school used to be.
      spoken: No. Turn left where the old school yoost to be.
      korean: 아니. 예전에 학교 있던 자리에서 좌회전해.
      notes:
        - phrase: used to be
          meaning: 예전에 있던
          explanation: 지금은 그렇지 않다는 뜻이 담겨 있어요.
    - id: s-3120-09
      speaker: Jun
      english: How will I know where it used to be?
      spoken: How will I know where it yoost to be?
      korean: 예전에 어디 있었는지 제가 어떻게 알아요?
    - id: s-3120-10
      speaker: Aunt
      english: Good point. There's a big rock there now.
      korean: 그러네. 지금은 거기 큰 바위가 있어.
      notes:
        - phrase: Good point
          meaning: 맞는 말이야
          explanation: 내가 놓친 점을 상대가 짚었을 때 인정하는 말이에요.
    - id: s-3120-11
      speaker: Jun
      english: And how far is it from the rock?
      korean: 바위에서는 얼마나 가요?
    - id: s-3120-12
      speaker: Aunt
      english: About two miles, on a dirt road.
      korean: 흙길로 2마일쯤.
    - id: s-3120-13
      speaker: Aunt
      english: If you cross a bridge, you've gone too far.
      korean: 다리를 건너면 지나친 거야.
      notes:
        - phrase: gone too far
          meaning: 지나쳐 버린
          explanation: 길을 알려 줄 때 어디까지 가면 안 되는지 짚어 주는 말이에요.
    - id: s-3120-14
      speaker: Jun
      english: I should be there by noon.
      korean: 12시까지는 도착할 거예요.
    - id: s-3120-15
      speaker: Aunt
      english: Everyone gets lost the first time.
      korean: 처음엔 다들 헤매.
    - id: s-3120-16
      speaker: Aunt
      english: I'll have lunch ready at two.
      korean: 점심은 2시에 맞춰 놓을게.

- id: d-3121
  level: A2
  topic: Getting Around
  title: The shared bike won't lock
  voices: { Kai: male, Woman: female }
  sentences:
    - id: s-3121-00
      speaker: Kai
      english: I returned this bike, but the app says I'm still riding.
      korean: 자전거를 반납했는데 앱에는 아직 타는 중이라고 나와요.
    - id: s-3121-01
      speaker: Woman
      english: Did you see a green light?
      korean: 초록불 들어오는 거 보셨어요?
    - id: s-3121-02
      speaker: Kai
      english: No, I didn't see any light.
      korean: 아뇨, 아무 불도 못 봤어요.
    - id: s-3121-03
      speaker: Woman
      english: Then it isn't locked, and you're still paying.
      korean: 그럼 안 잠긴 거라 요금이 계속 나가요.
    - id: s-3121-04
      speaker: Kai
      english: I pushed it in three times already.
      korean: 벌써 세 번이나 밀어 넣었어요.
    - id: s-3121-05
      speaker: Woman
      english: You're being too gentle. Push it harder.
      korean: 너무 살살 하셔서 그래요. 더 세게 미세요.
      notes:
        - phrase: harder
          meaning: 더 세게
          explanation: hard는 '어려운' 말고 '세게'라는 뜻도 있어요.
    - id: s-3121-06
      speaker: Kai
      english: I don't want to break it.
      korean: 망가뜨릴까 봐요.
    - id: s-3121-07
      speaker: Woman
      english: Lift the back wheel and try again.
      korean: 뒷바퀴를 들고 다시 해 보세요.
    - id: s-3121-08
      speaker: Kai
      english: It worked! The light is green now.
      korean: 됐어요! 이제 초록불이에요.
      notes:
        - phrase: It worked
          meaning: 됐다
          explanation: 기계뿐 아니라 시도한 방법이 통했을 때도 work를 써요.

- id: d-3122
  level: A2
  topic: Getting Around
  title: Turning right on red
  voices: { Seho: male, Jill: female }
  sentences:
    - id: s-3122-00
      speaker: Seho
      english: Why is the car behind us honking? The light's red.
      korean: 뒤차가 왜 빵빵거리지? 빨간불인데.
      notes:
        - phrase: honking
          meaning: 경적을 울리는
          explanation: "'클랙슨'은 잘 안 통해요. 경적은 horn, 울리는 건 honk예요."
    - id: s-3122-01
      speaker: Jill
      english: He wants you to turn right.
      korean: 우회전하라는 거야.
    - id: s-3122-02
      speaker: Seho
      english: But that sign says no turn on red.
      korean: 근데 저 표지판에 빨간불에는 회전 금지라잖아.
    - id: s-3122-03
      speaker: Jill
      english: Then you're right, and he can wait.
      korean: 그럼 네가 맞네, 기다리라고 해.

- id: d-3123
  level: A2
  topic: Getting Around
  title: When should we leave?
  voices: { Tanya: female, Phil: male }
  sentences:
    - id: s-3123-00
      speaker: Tanya
      english: The wedding starts at five. When should we leave?
      korean: 결혼식이 5시야. 언제 출발할까?
    - id: s-3123-01
      speaker: Phil
      english: It's a thirty-minute drive, so four thirty.
      korean: 차로 30분 거리니까 4시 반.
      notes:
        - phrase: a thirty-minute drive
          meaning: 차로 30분 거리
          explanation: 명사 앞에서는 minute에 s를 붙이지 않아요.
    - id: s-3123-02
      speaker: Tanya
      english: On a Friday? That's the middle of rush hour.
      korean: 금요일에? 한창 퇴근 시간이잖아.
      notes:
        - phrase: rush hour
          meaning: 출퇴근 혼잡 시간
          explanation: 아침과 저녁 모두에 쓰고, 한 시간이 넘어도 hour예요.
    - id: s-3123-03
      speaker: Phil
      english: Okay, how about four fifteen?
      korean: 그래, 4시 15분은 어때?
    - id: s-3123-04
      speaker: Tanya
      english: We also have to pick up your mother.
      korean: 어머님도 모시러 가야 하잖아.
      notes:
        - phrase: pick up
          meaning: (차로) 데리러 가다
          explanation: 사람을 태우러 갈 때 써요. 내려 주는 건 drop off예요.
    - id: s-3123-05
      speaker: Phil
      english: I forgot. She's never ready on time.
      korean: 깜빡했다. 엄마는 제시간에 준비하신 적이 없는데.
    - id: s-3123-06
      speaker: Tanya
      english: And we'll need time to find parking.
      korean: 주차할 데 찾을 시간도 필요하고.
    - id: s-3123-07
      speaker: Phil
      english: All right, let's leave at three.
      korean: 알았어, 3시에 나가자.
    - id: s-3123-08
      speaker: Tanya
      english: Good. I'll call and tell her the time.
      korean: 좋아. 내가 전화해서 시간 말씀드릴게.

- id: d-3124
  level: A2
  topic: Getting Around
  title: A ticket for a different train
  voices: { Conductor: male, Arin: female }
  sentences:
    - id: s-3124-00
      speaker: Conductor
      english: Tickets, please. Where are you headed?
      korean: 표 확인하겠습니다. 어디까지 가세요?
      notes:
        - phrase: Where are you headed
          meaning: 어디로 가세요?
          explanation: Where are you going과 같은 뜻의 자연스러운 구어예요.
    - id: s-3124-01
      speaker: Arin
      english: Baltimore. It's here on my phone.
      korean: 볼티모어요. 여기 휴대폰에 있어요.
    - id: s-3124-02
      speaker: Conductor
      english: This ticket is for the two fifty train.
      korean: 이 표는 2시 50분 열차 거네요.
    - id: s-3124-03
      speaker: Arin
      english: Isn't this the two fifty?
      korean: 이게 2시 50분 차 아니에요?
    - id: s-3124-04
      speaker: Conductor
      english: No, this is the two fifteen. We're running late.
      korean: 아뇨, 2시 15분 차예요. 지연 운행 중이에요.
      notes:
        - phrase: running late
          meaning: 예정보다 늦어지는
          explanation: 열차에도 쓰고, 약속에 늦는 사람에게도 써요.
    - id: s-3124-05
      speaker: Arin
      english: Oh no. Do I need to get off?
      korean: 어떡해요. 내려야 하나요?
    - id: s-3124-06
      speaker: Conductor
      english: No, we stop in Baltimore, too.
      korean: 아뇨, 이 열차도 볼티모어에 서요.
    - id: s-3124-07
      speaker: Conductor
      english: There are plenty of seats, so you can stay.
      korean: 자리가 많으니까 그냥 타고 가세요.
      notes:
        - phrase: plenty of
          meaning: 넉넉한
          explanation: 필요한 것보다 충분히 많다는 뜻이에요.
    - id: s-3124-08
      speaker: Arin
      english: Next time, I'll check the train number.
      korean: 다음엔 열차 번호를 확인할게요.

- id: d-3125
  level: A2
  topic: Getting Around
  title: Tell me when we get there
  voices: { Wanda: female, Driver: male }
  sentences:
    - id: s-3125-00
      speaker: Wanda
      english: Could you let me know when we get to Park Avenue?
      korean: 파크 애비뉴에 도착하면 알려 주시겠어요?
      notes:
        - phrase: let me know
          meaning: 알려 주다
          explanation: 정보를 알려 달라고 할 때는 teach가 아니라 이 표현을 써요.
    - id: s-3125-01
      speaker: Driver
      english: Sure. Sit up front so I don't forget.
      korean: 그럼요. 안 잊어버리게 앞쪽에 앉으세요.
    - id: s-3125-02
      speaker: Wanda
      english: Is it a long way from here?
      korean: 여기서 한참 가나요?
    - id: s-3125-03
      speaker: Driver
      english: About twenty minutes, so you can relax.
      korean: 20분쯤이니까 편히 계세요.

- id: d-3126
  level: A2
  topic: Getting Around
  title: Snow on the car
  voices: { Marcy: female, Doug: male }
  sentences:
    - id: s-3126-00
      speaker: Marcy
      english: It snowed all night, and I can't see our car.
      korean: 밤새 눈이 와서 우리 차가 안 보여.
    - id: s-3126-01
      speaker: Doug
      english: Give me twenty minutes, and I'll dig it out.
      korean: 20분만 줘, 내가 파낼게.
    - id: s-3126-02
      speaker: Marcy
      english: I don't think we should drive today.
      korean: 오늘은 운전 안 하는 게 좋겠어.
    - id: s-3126-03
      speaker: Marcy
      english: The radio says the roads are icy.
      korean: 라디오에서 길이 얼었대.
      notes:
        - phrase: icy
          meaning: 빙판인
          explanation: 언 도로를 말할 때 써요. 그냥 미끄러운 건 slippery예요.
    - id: s-3126-04
      speaker: Doug
      english: Are the trains still running?
      korean: 전철은 다닌대?
    - id: s-3126-05
      speaker: Marcy
      english: Yes, but only every half hour.
      korean: 응, 근데 30분에 한 대씩만.
      notes:
        - phrase: every half hour
          meaning: 30분마다
          explanation: 배차 간격은 every 뒤에 시간을 붙여 말해요.
    - id: s-3126-06
      speaker: Doug
      english: Then we'll have to walk to the station.
      korean: 그럼 역까지 걸어가야겠네.
    - id: s-3126-07
      speaker: Marcy
      english: Wear your boots, not those shoes.
      korean: 그 구두 말고 부츠 신어.
    - id: s-3126-08
      speaker: Doug
      english: My boots are in the car.
      korean: 내 부츠 차 안에 있어.

- id: d-3127
  level: A2
  topic: Getting Around
  title: The elevator is out of order
  voices: { Ron: male, Worker: female }
  sentences:
    - id: s-3127-00
      speaker: Ron
      english: Excuse me, is the elevator out of order?
      korean: 실례지만 엘리베이터가 고장인가요?
      notes:
        - phrase: out of order
          meaning: 고장 난
          explanation: 엘리베이터나 자판기 같은 공용 기계에 붙는 말이에요.
    - id: s-3127-01
      speaker: Worker
      english: Yes, I'm sorry. They'll fix it tomorrow.
      korean: 네, 죄송합니다. 내일 고칠 거예요.
    - id: s-3127-02
      speaker: Ron
      english: I can't climb the stairs with this broken leg.
      korean: 다리가 부러져서 계단은 못 올라가요.
    - id: s-3127-03
      speaker: Worker
      english: The next station has one that works.
      korean: 다음 역 엘리베이터는 돼요.
    - id: s-3127-04
      speaker: Ron
      english: But then I'll be far from my office.
      korean: 그럼 사무실에서 멀어지는데요.
    - id: s-3127-05
      speaker: Worker
      english: There's a free shuttle that comes back here.
      korean: 여기로 돌아오는 무료 셔틀이 있어요.
      notes:
        - phrase: shuttle
          meaning: 셔틀버스
          explanation: 두 곳을 오가는 차편으로, bus 없이 shuttle만 써도 돼요.
    - id: s-3127-06
      speaker: Ron
      english: How much longer will that take?
      korean: 그러면 얼마나 더 걸려요?
      notes:
        - phrase: How much longer
          meaning: 얼마나 더 오래
          explanation: 추가로 드는 시간이나 남은 시간을 물을 때 써요.
    - id: s-3127-07
      speaker: Worker
      english: Ten minutes. I'll ask the driver to wait for you.
      korean: 10분이요. 기사님께 기다려 달라고 할게요.

- id: d-3128
  level: A2
  topic: Getting Around
  title: Getting into the wrong car
  voices: { Bella: female, Man: male }
  sentences:
    - id: s-3128-00
      speaker: Bella
      english: Hi, I'm Bella. Are you here for me?
      korean: 안녕하세요, 벨라예요. 저 태우러 오셨죠?
    - id: s-3128-01
      speaker: Man
      english: No, I'm just waiting for my wife.
      korean: 아뇨, 그냥 아내 기다리는 중인데요.
    - id: s-3128-02
      speaker: Bella
      english: How embarrassing! My ride is a white car, too.
      korean: 아이고, 민망해라! 제가 부른 차도 흰색이거든요.
      notes:
        - phrase: My ride
          meaning: 나를 태우러 오는 차
          explanation: 호출한 차나 데리러 오는 사람을 모두 가리켜요.
    - id: s-3128-03
      speaker: Man
      english: Don't worry, you're the second one tonight.
      korean: 괜찮아요, 오늘 밤에만 두 번째예요.

- id: d-3129
  level: A2
  topic: Getting Around
  title: Backing into a tight space
  voices: { Jess: female, Minho: male }
  sentences:
    - id: s-3129-00
      speaker: Jess
      english: Do you think I can fit in that space?
      korean: 저 자리에 들어갈 수 있을까?
    - id: s-3129-01
      speaker: Minho
      english: It's tight, but I'll get out and help.
      korean: 좁긴 한데 내가 내려서 봐 줄게.
      notes:
        - phrase: get out
          meaning: (차에서) 내리다
          explanation: 승용차에서 내릴 때는 get off가 아니라 get out이에요.
    - id: s-3129-02
      speaker: Minho
      english: Okay, back up slowly.
      korean: 자, 천천히 후진해.
      notes:
        - phrase: back up
          meaning: 후진하다
          explanation: 사람에게 뒤로 물러나라고 할 때도 써요.
    - id: s-3129-03
      speaker: Jess
      english: How much room do I have?
      korean: 공간 얼마나 남았어?
    - id: s-3129-04
      speaker: Minho
      english: About two feet. Now turn the wheel to the left.
      korean: 2피트쯤. 이제 핸들을 왼쪽으로 돌려.
    - id: s-3129-05
      speaker: Jess
      english: My left or your left?
      korean: 내 왼쪽, 아니면 네 왼쪽?
    - id: s-3129-06
      speaker: Minho
      english: Yours! A little more, and stop.
      korean: 네 왼쪽! 조금만 더, 됐어.
    - id: s-3129-07
      speaker: Jess
      english: I did it on the first try!
      korean: 한 번에 성공했다!
      notes:
        - phrase: on the first try
          meaning: 첫 시도에
          explanation: 단번에 해냈다고 할 때 써요. 여기서 try는 명사예요.
    - id: s-3129-08
      speaker: Minho
      english: Great. Now, can you open your door?
      korean: 잘했어. 근데 문은 열려?

- id: d-3130
  level: A2
  topic: Getting Around
  title: A shortcut through the campus
  voices: { Student: female, Harvey: male }
  sentences:
    - id: s-3130-00
      speaker: Harvey
      english: Is this the right way to the train station?
      korean: 기차역 가는 길이 이쪽 맞나요?
    - id: s-3130-01
      speaker: Student
      english: Yes, but this road goes all the way around the college.
      korean: 네, 근데 이 길은 대학을 빙 돌아가요.
    - id: s-3130-02
      speaker: Harvey
      english: My train leaves in twelve minutes.
      korean: 기차가 12분 뒤에 떠나요.
    - id: s-3130-03
      speaker: Student
      english: Then you should take the shortcut.
      korean: 그럼 지름길로 가셔야겠네요.
      notes:
        - phrase: take the shortcut
          meaning: 지름길로 가다
          explanation: 어떤 길을 택해서 간다고 할 때 take를 써요.
    - id: s-3130-04
      speaker: Student
      english: Cut through the library and go out the back door.
      korean: 도서관을 가로질러서 뒷문으로 나가세요.
      notes:
        - phrase: Cut through
          meaning: ~을 가로질러 가다
          explanation: 건물이나 공원을 통과해 거리를 줄일 때 써요.
    - id: s-3130-05
      speaker: Harvey
      english: Can I go in there? I'm not a student.
      korean: 들어가도 돼요? 학생이 아닌데요.
    - id: s-3130-06
      speaker: Student
      english: It's open to everyone. I'm going that way, so follow me.
      korean: 누구나 들어갈 수 있어요. 저도 그쪽으로 가니까 따라오세요.
    - id: s-3130-07
      speaker: Harvey
      english: Should we run?
      korean: 뛰어야 할까요?
    - id: s-3130-08
      speaker: Student
      english: No, we'll be there in five minutes.
      korean: 아뇨, 5분이면 도착해요.

- id: d-3131
  level: A2
  topic: Getting Around
  title: A coffee cup on the roof
  voices: { Woman: female, Neil: male }
  sentences:
    - id: s-3131-00
      speaker: Woman
      english: Excuse me! Don't drive off yet!
      korean: 저기요! 아직 출발하지 마세요!
      notes:
        - phrase: drive off
          meaning: 차를 몰고 떠나다
          explanation: off가 그 자리를 벗어난다는 뜻을 더해요.
    - id: s-3131-01
      speaker: Neil
      english: What's wrong? Did I hit something?
      korean: 왜 그러세요? 제가 뭘 쳤나요?
    - id: s-3131-02
      speaker: Woman
      english: No, your coffee is on top of your car.
      korean: 아뇨, 커피가 차 지붕 위에 있어요.
    - id: s-3131-03
      speaker: Neil
      english: Thanks. I guess I really need it today.
      korean: 고맙습니다. 오늘은 정말 커피가 필요한가 봐요.

- id: d-3132
  level: A2
  topic: Getting Around
  title: Driving onto the ferry
  voices: { Worker: female, Seok: male }
  sentences:
    - id: s-3132-00
      speaker: Seok
      english: Is this the line for the ten o'clock ferry?
      korean: 10시 배 타는 줄이 여기인가요?
    - id: s-3132-01
      speaker: Worker
      english: That one's full, so you'll be on the eleven.
      korean: 그건 다 차서 11시 배를 타실 거예요.
    - id: s-3132-02
      speaker: Seok
      english: Already? I came thirty minutes early.
      korean: 벌써요? 30분 일찍 왔는데요.
    - id: s-3132-03
      speaker: Worker
      english: It always fills up fast on sunny days.
      korean: 맑은 날은 늘 금방 차요.
      notes:
        - phrase: fills up
          meaning: 가득 차다
          explanation: 주차장이나 좌석이 다 찰 때 써요.
    - id: s-3132-04
      speaker: Worker
      english: Pull into lane three and turn off your engine.
      korean: 3번 줄에 대시고 시동을 꺼 주세요.
      notes:
        - phrase: Pull into
          meaning: ~로 차를 넣다
          explanation: 운전에서 pull은 당긴다는 게 아니라 차를 움직여 댄다는 뜻이에요.
    - id: s-3132-05
      speaker: Seok
      english: Do I have to stay in the car?
      korean: 차 안에 있어야 하나요?
    - id: s-3132-06
      speaker: Worker
      english: No, but be back by ten forty-five.
      korean: 아뇨, 근데 10시 45분까지는 돌아오세요.
    - id: s-3132-07
      speaker: Worker
      english: You're first, so nobody can move without you.
      korean: 맨 앞이라 안 오시면 아무도 못 움직여요.
    - id: s-3132-08
      speaker: Seok
      english: In that case, I'll stay right here.
      korean: 그렇다면 그냥 여기 있을게요.
